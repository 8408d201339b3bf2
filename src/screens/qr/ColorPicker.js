import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { QR_BACKGROUND_COLOR, QR_COLORS } from './qrCode';

export function ColorPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="heading" style={styles.title}>
        {t('qr.color')}
      </Text>
      <View role="radiogroup" aria-label={t('qr.color')} style={styles.options}>
        {Object.entries(QR_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`qr.colors.${name}`)}
            aria-checked={color === value}
            style={styles.option}
            onPress={() => onChange(color)}
          >
            <View aria-hidden style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Check color={QR_BACKGROUND_COLOR} size={sizes.icon} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Six touch targets fit in a 320-point screen only with this padding.
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, gap: spacing.sm },
  title: { paddingHorizontal: spacing.sm },
  options: { flexDirection: 'row' },
  option: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: '88%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    // The dark swatches need an outline on a dark card.
    borderColor: colors.textSecondary,
    borderWidth: 1,
  },
}));
