import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme/ThemeProvider';

export function Spinner({ color = 'textSecondary', label, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label ?? t('common.loading')} color={colors[color]} {...props} />
  );
}
