import { getDocumentAsync } from 'expo-document-picker';

import { imageCapture } from '../src/services/adapters/imageCapture';
import { pickImage } from '../src/services/adapters/imagePicker';
import { localization } from '../src/services/adapters/localization';
import { storage } from '../src/services/adapters/storage';
import { createFakeServices } from './fakes/createFakeServices';

const DIRECTION_KEY = 'dev.direction';
const SECURE_KEY_PREFIX = 'secure.';

function downloadFile({ name, mimeType = 'image/png', text, base64 }) {
  const anchor = document.createElement('a');
  anchor.download = name;
  anchor.href = base64
    ? `data:${mimeType};base64,${base64}`
    : URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.click();
}

/** Gives a person at the preview what a phone would. Automated runs only record the calls. */
function addBrowserEffects({ browser, clipboard, photos, sharing }) {
  function addEffect(fake, methodName, runEffect) {
    const recordCall = fake[methodName];
    fake[methodName] = (argument) => {
      runEffect(argument);
      return recordCall(argument);
    };
  }
  const copyText = (text) => navigator.clipboard?.writeText(text).catch(() => {});
  addEffect(browser, 'openUrl', (url) => window.open(url, '_blank', 'noopener'));
  addEffect(clipboard, 'writeText', copyText);
  addEffect(photos, 'savePng', downloadFile);
  addEffect(sharing, 'shareFile', downloadFile);
  addEffect(sharing, 'shareUrl', copyText);
}

function forwardBrowserEvents({ appState, network }) {
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () => appState.setActive(!document.hidden));
}

function createBrowserLocalization() {
  const isRtl = localStorage.getItem(DIRECTION_KEY) === 'rtl';
  return {
    ...localization,
    isRtl: () => isRtl,
    applyDirection: (value) => localStorage.setItem(DIRECTION_KEY, value ? 'rtl' : 'ltr'),
  };
}

async function pickCsvFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0].file;
  return file ? { name: file.name, size: file.size, formDataPart: file } : null;
}

/**
 * The fakes, with the browser's storage, languages and file pickers. `window.atajoFakeOptions`
 * sets their initial state, and `window.atajoServices` controls them afterwards.
 */
export function createBrowserServices({ apiBaseUrl }) {
  const fakes = createFakeServices({
    apiBaseUrl,
    isOnline: navigator.onLine,
    ...window.atajoFakeOptions,
  });
  forwardBrowserEvents(fakes);
  if (!navigator.webdriver) {
    addBrowserEffects(fakes);
  }
  fakes.photos.pickImage = pickImage;
  window.atajoServices = {
    ...fakes,
    appControl: { ...fakes.appControl, restart: async () => window.location.reload() },
    documents: { pickCsvFile },
    imageCapture,
    localization: createBrowserLocalization(),
    secureStorage: {
      getItem: (key) => storage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => storage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: (key) => storage.removeItem(SECURE_KEY_PREFIX + key),
    },
    storage,
  };
  return window.atajoServices;
}
