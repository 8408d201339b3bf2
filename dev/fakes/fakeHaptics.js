export function createFakeHaptics() {
  const notifications = [];
  return {
    notifications,
    notifySuccess: () => notifications.push('success'),
    notifyWarning: () => notifications.push('warning'),
  };
}
