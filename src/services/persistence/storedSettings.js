import { readStoredJson, writeStoredJson } from './storedJson';

const SETTINGS_KEY = 'settings';

const DEFAULT_SETTINGS = {
  clipboardAuto: true,
  autoCopy: true,
  lastClipboardUrl: null,
  /** A key of LANGUAGES, or null for the device's language. */
  language: null,
  /** The ID of the domain of new links, or null for the default domain. */
  selectedDomainId: null,
};

export async function loadSettings(storage) {
  return { ...DEFAULT_SETTINGS, ...(await readStoredJson(storage, SETTINGS_KEY)) };
}

export function saveSettings(storage, settings) {
  return writeStoredJson(storage, SETTINGS_KEY, settings);
}
