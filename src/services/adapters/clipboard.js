import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

export const clipboard = {
  /** Resolves to '' when the clipboard is empty or the system refuses access. */
  readText: () => Clipboard.getStringAsync().catch(() => ''),

  /** Does not trigger the iOS paste prompt. Android can only tell whether there is text. */
  mayContainUrl() {
    const check = Platform.OS === 'ios' ? Clipboard.hasUrlAsync : Clipboard.hasStringAsync;
    return check().catch(() => false);
  },

  async writeText(text) {
    if (!(await Clipboard.setStringAsync(text))) {
      throw new Error('The system refused to write to the clipboard');
    }
  },
};
