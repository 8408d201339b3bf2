import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LANGUAGES } from '../../services/i18n/languages';
import { useDeviceLanguage } from '../../services/providers/LanguageProvider';
import { useSettings } from '../../services/providers/SettingsProvider';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const deviceLanguage = useDeviceLanguage();

  return (
    <Screen title={t('settings.language')}>
      <ListGroup role="radiogroup" aria-label={t('settings.language')}>
        <OptionRow
          label={t('settings.deviceLanguage')}
          description={LANGUAGES[deviceLanguage].name}
          isSelected={settings.language === null}
          onPress={() => updateSettings({ language: null })}
        />
        {Object.entries(LANGUAGES).map(([language, { name }]) => (
          <OptionRow
            key={language}
            label={name}
            accessibilityLanguage={language}
            isSelected={settings.language === language}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.restartNotice')}
      </Text>
    </Screen>
  );
}
