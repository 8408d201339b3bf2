/** Deep links such as atajo://links/12. None of them changes data. */
export const linking = {
  prefixes: ['atajo://', 'atajo-dev://'],
  // Shared content arrives at this address, and the share intake handles it.
  filter: (url) => !url.includes('://expo-sharing'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          // Without this, a link could supply `scannedUrl`, which is shortened at once.
          Shorten: { path: 'shorten', parse: { scannedUrl: () => undefined } },
          MyLinks: 'links',
          Explore: 'explore',
          Settings: 'settings',
        },
      },
      Scan: 'scan',
      LinkDetail: { path: 'links/:linkId', parse: { linkId: Number } },
    },
  },
};
