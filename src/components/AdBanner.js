import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePurchases } from '../services/providers/PurchasesProvider';
import { useServices } from '../services/providers/ServicesProvider';
import { CaptionLink } from './CaptionLink';
import { spacing } from './theme/tokens';

/** Takes no space for an ad-free member, or until an ad has loaded. */
export function AdBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ads } = useServices();
  const { canShowAds } = usePurchases();

  if (!canShowAds) {
    return null;
  }
  return (
    <ads.Banner>
      <View style={styles.links}>
        <CaptionLink label={t('common.reportAd')} onPress={() => navigation.navigate('Support')} />
        <CaptionLink
          label={t('settings.removeAds.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </ads.Banner>
  );
}

const styles = StyleSheet.create({
  links: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
