import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/providers/ServicesProvider';
import { extractUrl } from '../../utils/webAddresses';
import { Button } from '../Button';
import { useIsTextLarge } from '../fontScale';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { spacing } from '../theme/tokens';
import { showErrorToast } from '../toasts';
import { VERBATIM_INPUT_PROPS } from './inputProps';

/** An icon with large text, where the word would clip the field's placeholder. */
function PasteButton({ label, onPress }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) {
    return <IconButton variant="plain" icon={ClipboardPaste} label={label} onPress={onPress} />;
  }
  return (
    <Button
      variant="text"
      isCompact
      label={t('links.paste')}
      aria-label={label}
      onPress={onPress}
      style={styles.pasteButton}
    />
  );
}

/** A `FormField` for a web address, with Paste while it is empty and Clear otherwise. */
export function UrlField({ control, name, label, ...props }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const isTextLarge = useIsTextLarge();
  const { field } = useController({ control, name });

  async function pasteUrl() {
    const text = (await clipboard.readText()).trim();
    if (text) {
      field.onChange(extractUrl(text) ?? text);
    } else {
      showErrorToast(t('links.nothingToPaste'));
    }
  }

  const button = field.value ? (
    <IconButton
      variant="plain"
      icon={X}
      label={t('links.clearField', { label })}
      onPress={() => field.onChange('')}
    />
  ) : (
    <PasteButton label={t('links.pasteIntoField', { label })} onPress={pasteUrl} />
  );

  return (
    <FormField
      {...VERBATIM_INPUT_PROPS}
      control={control}
      name={name}
      label={label}
      icon={isTextLarge ? undefined : Link}
      inputMode="url"
      isLtr
      trailing={button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pasteButton: { marginEnd: spacing.sm },
});
