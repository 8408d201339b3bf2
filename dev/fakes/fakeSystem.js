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

export function createFakeLocalization({
  deviceLocales = ['en-US'],
  timeZone = 'UTC',
  isRtl = false,
} = {}) {
  const localization = {
    isRtlAfterRestart: isRtl,
    getDeviceLocales: () => deviceLocales,
    getTimeZone: () => timeZone,
    isRtl: () => isRtl,
    applyDirection(value) {
      localization.isRtlAfterRestart = value;
    },
  };
  return localization;
}

export function createFakeAppControl() {
  const appControl = {
    restartCount: 0,
    isSplashVisible: true,
    async restart() {
      appControl.restartCount += 1;
    },
    hideSplash() {
      appControl.isSplashVisible = false;
    },
  };
  return appControl;
}

export function createFakeHaptics() {
  const notifications = [];
  return {
    notifications,
    notifySuccess: () => notifications.push('success'),
    notifyWarning: () => notifications.push('warning'),
  };
}

export function createFakeBackgroundTask() {
  const backgroundTask = {
    runTask: null,
    async schedule(runTask) {
      backgroundTask.runTask = runTask;
    },
  };
  return backgroundTask;
}

export function createFakeCrashReporter() {
  const errors = [];
  return { errors, recordError: (error) => errors.push(error) };
}

export function createFakeRandom() {
  const createDigit = () => Math.floor(Math.random() * 16).toString(16);
  return { createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createDigit) };
}
