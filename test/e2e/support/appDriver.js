import { toNavigateArguments } from '../../support/routes';

/** Runs in the page before the app. Stores `storageItems` only once, so that a reload is a restart. */
function prepareDevice({ fakeOptions, storageItems }) {
  if (window.location.origin === 'null') {
    return;
  }
  window.atajoFakeOptions = fakeOptions;
  if (!sessionStorage.getItem('isPrepared')) {
    sessionStorage.setItem('isPrepared', 'true');
    Object.entries(storageItems).forEach(([key, value]) => localStorage.setItem(key, value));
  }
}

function buildStorageItems({ member, settings, direction }) {
  return {
    'dev.direction': direction,
    settings: JSON.stringify(settings ?? {}),
    ...(member && {
      'secure.sessionToken': JSON.stringify(member.token),
      sessionUser: JSON.stringify(member.user),
    }),
  };
}

/** Drives the browser preview in `page`. Its locators skip the screens that are covered. */
export function createAppDriver(page, { serverUrl, previewUrl, direction }) {
  const waitUntilReady = () => page.waitForFunction(() => window.atajoNavigation?.isReady());
  const uncovered = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });

  async function navigate(name, params) {
    await page.evaluate(
      (navigateArguments) => window.atajoNavigation.navigate(...navigateArguments),
      toNavigateArguments([name, params]),
    );
  }

  /** `route` is a screen's name or `[name, params]`. Without `member`, the app opens as a guest. */
  async function open({ member, route, fakeOptions, settings } = {}) {
    await page.addInitScript(prepareDevice, {
      fakeOptions: { apiBaseUrl: serverUrl, ...fakeOptions },
      storageItems: buildStorageItems({ member, settings, direction }),
    });
    await page.goto(previewUrl);
    await waitUntilReady();
    if (route) {
      await navigate(...[route].flat());
    }
  }

  /** A cold start with the stored data of the previous run. */
  async function restart() {
    await page.goto(previewUrl);
    await waitUntilReady();
  }

  /** Airplane mode. Unlike the browser's offline mode, it lets `restart` load the bundle. */
  async function setOffline(isOffline) {
    const pattern = `${serverUrl}/**`;
    await (isOffline ? page.route(pattern, (route) => route.abort()) : page.unroute(pattern));
    await page.evaluate((value) => window.atajoServices.network.setOnline(!value), isOffline);
  }

  return {
    open,
    restart,
    navigate,
    setOffline,
    getByRole: (role, options) => page.getByRole(role, options).and(uncovered),
    getByText: (text, options) => page.getByText(text, options).and(uncovered),
    getByLabel: (text, options) => page.getByLabel(text, options).and(uncovered),
  };
}
