import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createFakeAppControl, createFakeLocalization } from '../../../dev/fakes/fakeSystem';
import { findDeviceLanguage } from '../../../src/services/i18n/languages';
import { applyLayoutDirection } from '../../../src/services/i18n/layoutDirection';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['ca-ES', 'es-ES'], 'es'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('a device with %j gets %s', (languageTags, expectedLanguage) => {
  expect(findDeviceLanguage(languageTags)).toBe(expectedLanguage);
});

describe('applyLayoutDirection', () => {
  function createLeftToRightServices() {
    return {
      localization: createFakeLocalization({ isRtl: false }),
      appControl: createFakeAppControl(),
      storage: createFakeStorage(),
    };
  }

  test('does not restart if the direction already applies', async () => {
    const services = createLeftToRightServices();

    await applyLayoutDirection(services, false);

    expect(services.appControl.restartCount).toBe(0);
  });

  test('restarts only once on a host that ignores the direction', async () => {
    const services = createLeftToRightServices();
    await applyLayoutDirection(services, true);

    await applyLayoutDirection(services, true);

    expect(services.appControl.restartCount).toBe(1);
  });
});
