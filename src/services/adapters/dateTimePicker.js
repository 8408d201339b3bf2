import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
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

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function DialogPicker({ value, minimumValue, onChange, onDismiss }) {
  const [step, setStep] = useState({ mode: 'date', date: new Date(value) });

  function completeStep(_event, date) {
    if (step.mode === 'date') {
      setStep({ mode: 'time', date });
    } else {
      onChange(date.getTime());
      onDismiss();
    }
  }

  return (
    <DateTimePicker
      key={step.mode}
      mode={step.mode}
      value={step.date}
      minimumDate={new Date(minimumValue)}
      onValueChange={completeStep}
      onDismiss={onDismiss}
    />
  );
}

export const dateTimePicker = {
  /** Mount it to pick a time in epoch milliseconds, and unmount it on `onDismiss`. */
  Picker: Platform.OS === 'ios' ? InlinePicker : DialogPicker,
};
