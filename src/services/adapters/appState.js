import { AppState, Platform } from 'react-native';

/**
 * Calls `onActiveChange(isActive)` on a move between foreground and background. The iOS state
 * `inactive` is ignored: the paste prompt causes it, so a clipboard read would trigger the next.
 */
function subscribe(onActiveChange) {
  let wasActive = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isActive = state === 'active';
    if (state !== 'inactive' && isActive !== wasActive) {
      wasActive = isActive;
      onActiveChange(isActive);
    }
  });
  return () => subscription.remove();
}

/** Calls `onFocus` when the clipboard becomes readable: on Android, once the window has focus. */
function subscribeToFocus(onFocus) {
  if (Platform.OS === 'android') {
    const subscription = AppState.addEventListener('focus', () => onFocus());
    return () => subscription.remove();
  }
  return subscribe((isActive) => isActive && onFocus());
}

export const appState = {
  isActive: () => AppState.currentState !== 'background',
  subscribe,
  subscribeToFocus,
};
