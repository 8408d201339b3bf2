import { notificationAsync } from 'expo-haptics';

import { haptics } from '../../../src/services/adapters/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(),
}));

test.each([
  ['notifySuccess', 'success'],
  ['notifyWarning', 'warning'],
])('%s plays the %s pattern', (methodName, expectedType) => {
  notificationAsync.mockResolvedValue();

  haptics[methodName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
