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
