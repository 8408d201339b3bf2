export function createFakeRandom() {
  const createDigit = () => Math.floor(Math.random() * 16).toString(16);
  return { createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createDigit) };
}
