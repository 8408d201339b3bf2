import { createFakeAppControl } from '../../../dev/fakes/fakeAppControl';
import { createFakeLocalization } from '../../../dev/fakes/fakeLocalization';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { applyLayoutDirection } from '../../../src/services/i18n/layoutDirection';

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
