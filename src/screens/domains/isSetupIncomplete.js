/** Returns whether links on `domain` cannot be created, or would not reach the server. */
export function isSetupIncomplete({ status, isRouted }) {
  return status !== 'verified' || !isRouted;
}
