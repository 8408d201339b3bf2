import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { FieldFrame } from '../../components/FieldFrame';
import { useIsTextLarge } from '../../components/fontScale';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { VERBATIM_INPUT_PROPS } from '../../components/linkForm/inputProps';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../services/providers/SessionProvider';
import { DomainSheet } from './DomainSheet';

// In a narrower window, or with larger text, the full placeholder would be clipped.
const FULL_PLACEHOLDER_MIN_WIDTH = 370;

/** The domain picker and the custom name, which read left to right like the short URL. */
export function SlugField({ domainSelection, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRtl } = useTheme();
  const { user } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH;
  // Side by side, large text would leave the domain and the name a few characters each.
  const isStacked = useIsTextLarge();
  const { domain } = domainSelection;
  const hostname = domain?.displayHostname ?? user.defaultDomain;

  const domainButtonProps = {
    'aria-label': t('links.domain.current', { hostname }),
    onPress: () => setIsSheetOpen(true),
  };
  const domainLabel = (
    <>
      <Text isLtr weight={500} numberOfLines={1} style={styles.hostname}>
        {hostname}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </>
  );
  const inlineDomainButton = !isStacked && (
    <Touchable
      {...domainButtonProps}
      style={[
        styles.domainButton,
        isNarrow && styles.wideDomainButton,
        isRtl && styles.rtlDomainButton,
      ]}
    >
      {domainLabel}
      <Text isLtr color="textSecondary" style={styles.separator}>
        /
      </Text>
    </Touchable>
  );

  return (
    <>
      {isStacked && (
        <FieldFrame {...domainButtonProps} style={styles.domainField}>
          {domainLabel}
        </FieldFrame>
      )}
      <FormField
        {...VERBATIM_INPUT_PROPS}
        name="slug"
        label={t('links.slug')}
        isLabelHidden
        placeholder={
          isNarrow && !isStacked ? t('links.slugPlaceholderShort') : t('links.slugPlaceholder')
        }
        keyboardType="ascii-capable"
        isLtr
        isLeftAligned
        leading={!isRtl && inlineDomainButton}
        trailing={isRtl && inlineDomainButton}
        {...props}
      />
      {domain && !domain.isRouted && (
        <Banner
          message={t('domains.routing.warning')}
          action={{ label: t('links.domain.setUp'), onPress: () => navigation.navigate('Domains') }}
        />
      )}
      <DomainSheet
        {...domainSelection}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  domainButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // Takes the width that the short placeholder leaves.
  wideDomainButton: { maxWidth: '62%' },
  rtlDomainButton: { flexDirection: 'row-reverse', marginEnd: spacing.sm },
  domainField: { justifyContent: 'space-between' },
  hostname: { flexShrink: 1 },
  separator: { paddingHorizontal: spacing.xs },
});
