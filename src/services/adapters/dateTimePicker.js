import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

function InlinePicker({ value, minimumValue, locale, accessibilityLabel, onChange }) {
  return (
    <DateTimePicker
      mode="datetime"
      display="inline"
      value={new Date(value)}
      minimumDate={new Date(minimumValue)}
      locale={locale}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

/** Resolves to the chosen date, or to null when the dialog is dismissed or cannot open. */
function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function DialogPicker({ value, minimumValue, onChange, onDismiss }) {
  // The library's component reopens its dialog on each render, which discards the selection.
  const openDialogs = useEffectEvent(async () => {
    const minimumDate = new Date(minimumValue);
    const date = await openDialog({ mode: 'date', value: new Date(value), minimumDate });
    const dateTime = date && (await openDialog({ mode: 'time', value: date }));
    if (dateTime) {
      onChange(dateTime.getTime());
    }
    onDismiss();
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}

export const dateTimePicker = {
  /** Mount it to pick a time in epoch milliseconds, and unmount it on `onDismiss`. */
  Picker: Platform.OS === 'ios' ? InlinePicker : DialogPicker,
};
