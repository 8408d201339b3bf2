const TAB_NAMES = ['Shorten', 'MyLinks', 'Explore', 'Settings'];

/** Converts a screen's name, or `[name, params]`, to the arguments of the root `navigate`. */
export function toNavigateArguments(route) {
  const [name, params] = [route].flat();
  return TAB_NAMES.includes(name)
    ? ['Tabs', { screen: name, params }, { pop: true }]
    : [name, params];
}
