import { createEmitter } from './createEmitter';

export function createFakeClipboard({ clipboardText = '' } = {}) {
  const clipboard = {
    text: clipboardText,
    isBlocked: false,
    readCount: 0,
    async readText() {
      clipboard.readCount += 1;
      return clipboard.isBlocked ? '' : clipboard.text;
    },
    mayContainUrl: async () => /https?:|www\./i.test(clipboard.text),
    async writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeSharing() {
  const sharedUrls = [];
  const sharedFiles = [];
  return {
    sharedUrls,
    sharedFiles,
    async shareUrl(url) {
      sharedUrls.push(url);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}

export function createFakeShareIntake({ sharedText = null } = {}) {
  const emitter = createEmitter();
  let pendingText = sharedText;
  return {
    takeSharedText() {
      const text = pendingText;
      pendingText = null;
      return text;
    },
    subscribe: emitter.subscribe,
    receiveText(text) {
      pendingText = text;
      emitter.emit();
    },
  };
}

export function createFakeBrowser() {
  const browser = {
    openedUrls: [],
    appSettingsOpenCount: 0,
    async openUrl(url) {
      browser.openedUrls.push(url);
    },
    async openAppSettings() {
      browser.appSettingsOpenCount += 1;
    },
  };
  return browser;
}
