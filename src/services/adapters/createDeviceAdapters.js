import { createAppControl } from './appControl';
import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { browser } from './browser';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { dateTimePicker } from './dateTimePicker';
import { documents } from './documents';
import { haptics } from './haptics';
import { imageCapture } from './imageCapture';
import { pickImage } from './imagePicker';
import { localization } from './localization';
import { network } from './network';
import { savePng } from './photoLibrary';
import { random } from './random';
import { secureStorage } from './secureStorage';
import { shareIntake } from './shareIntake';
import { sharing } from './sharing';
import { storage } from './storage';

/** The adapters that need a phone and no vendor account. */
export function createDeviceAdapters() {
  return {
    appControl: createAppControl(),
    appState,
    backgroundTask,
    browser,
    camera,
    clipboard,
    dateTimePicker,
    documents,
    haptics,
    imageCapture,
    localization,
    network,
    photos: { pickImage, savePng },
    random,
    secureStorage,
    shareIntake,
    sharing,
    storage,
  };
}
