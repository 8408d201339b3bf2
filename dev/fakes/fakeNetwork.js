import { createEmitter } from './createEmitter';

export function createFakeNetwork({ isOnline: isInitiallyOnline = true } = {}) {
  const emitter = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(onChange) {
      onChange(isOnline);
      return emitter.subscribe(onChange);
    },
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
