import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLegalPages } from '../../components/account/useLegalPages';
import { Text } from '../../components/Text';

function LegalLink(props) {
  return (
    <Text role="link" variant="caption" color="textSecondary" style={styles.link} {...props} />
  );
}

export function LegalNotice() {
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  return (
    <Text variant="caption" color="textSecondary" align="center">
      <Trans
        i18nKey="account.signIn.legal"
        components={{
          terms: <LegalLink onPress={openTerms} />,
          privacy: <LegalLink onPress={openPrivacyPolicy} />,
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
