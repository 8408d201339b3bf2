import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatters } from '../../services/i18n/useFormatters';
import { useServices } from '../../services/providers/ServicesProvider';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { SwitchRow } from '../SwitchRow';

const DEFAULT_LIFETIME_DAYS = 7;

function getDefaultExpiryTime() {
  const date = new Date();
  date.setDate(date.getDate() + DEFAULT_LIFETIME_DAYS);
  return date.setHours(23, 59, 0, 0);
}

export function ExpiryField({ control }) {
  const { t, i18n } = useTranslation();
  const { dateTimePicker } = useServices();
  const { formatDateTime } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  // The earliest time that the picker offers, or null while the picker is closed.
  const [minimumTime, setMinimumTime] = useState(null);
  const hasExpiry = field.value !== null;
  const isPickerOpen = hasExpiry && minimumTime !== null;

  function togglePicker() {
    Keyboard.dismiss();
    setMinimumTime(isPickerOpen ? null : Date.now());
  }

  function toggleExpiry(isOn) {
    setMinimumTime(null);
    field.onChange(isOn ? getDefaultExpiryTime() : null);
  }

  return (
    <>
      <SwitchRow
        label={t('links.expiry.label')}
        description={t('links.expiry.description')}
        value={hasExpiry}
        onValueChange={toggleExpiry}
      />
      {hasExpiry && (
        <Button
          variant="muted"
          icon={CalendarClock}
          label={formatDateTime(field.value)}
          aria-label={t('links.expiry.change', { time: formatDateTime(field.value) })}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
        />
      )}
      {isPickerOpen && (
        <dateTimePicker.Picker
          value={Math.max(field.value, minimumTime)}
          minimumValue={minimumTime}
          locale={i18n.language}
          accessibilityLabel={t('links.expiry.time')}
          onChange={field.onChange}
          onDismiss={() => setMinimumTime(null)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
