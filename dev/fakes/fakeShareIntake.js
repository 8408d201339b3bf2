import { createEmitter } from './createEmitter';

export function createFakeShareIntake({ sharedText = null } = {}) {
  const emitter = createEmitter();
  let pendingText = sharedText;
  return {
    takeSharedText() {
      const text = pendingText;
      pendingText = null;
      return text;
    },
    subscribe: emitter.subscribe,
    receiveText(text) {
      pendingText = text;
      emitter.emit();
    },
  };
}
