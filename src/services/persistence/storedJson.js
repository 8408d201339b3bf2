/** Returns the value stored under `key`, or null if it is missing, unreadable or malformed. */
export async function readStoredJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export async function writeStoredJson(storage, key, value) {
  await storage.setItem(key, JSON.stringify(value));
}
