import { createEmitter } from './createEmitter';

export function createFakeAppState() {
  const emitter = createEmitter();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: emitter.subscribe,
    subscribeToFocus: (onFocus) => emitter.subscribe((value) => value && onFocus()),
    setActive(value) {
      isActive = value;
      emitter.emit(value);
    },
  };
}
