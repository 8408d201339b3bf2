export function createFakeAppControl() {
  const appControl = {
    restartCount: 0,
    isSplashVisible: true,
    async restart() {
      appControl.restartCount += 1;
    },
    hideSplash() {
      appControl.isSplashVisible = false;
    },
  };
  return appControl;
}
