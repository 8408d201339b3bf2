import { isRunningInExpoGo } from 'expo';

import { createDeviceAdapters } from '../src/services/adapters/createDeviceAdapters';
import { createFakeServices } from './fakes/createFakeServices';

/** The phone's own adapters, with fakes for the services that need a vendor account. */
export function createPhoneServices({ apiBaseUrl }) {
  const fakes = createFakeServices({ apiBaseUrl });
  const services = {
    ...fakes,
    ...createDeviceAdapters(),
    // Shows the developer the errors that a release would send to Crashlytics.
    crashReporter: { recordError: (error) => console.warn(error) },
  };
  if (isRunningInExpoGo()) {
    // Expo Go has neither our share target nor our background task identifier.
    return { ...services, shareIntake: fakes.shareIntake, backgroundTask: fakes.backgroundTask };
  }
  return services;
}
