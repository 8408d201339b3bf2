import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

function playFeedback(type) {
  // A device without a vibration motor must not fail the action that the feedback accompanies.
  notificationAsync(type).catch(() => {});
}

export const haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyWarning: () => playFeedback(NotificationFeedbackType.Warning),
};
