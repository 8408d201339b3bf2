import { getStateFromPath } from '@react-navigation/native';

import { linking } from '../../src/routes/linking';

const parsePath = (path) => getStateFromPath(path, linking.config);

test('opens Link detail above the tabs with a numeric ID', () => {
  expect(parsePath('links/12').routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'LinkDetail', params: { linkId: 12 } },
  ]);
});

test('does not let a deep link shorten a URL', () => {
  const [tabs] = parsePath('shorten?scannedUrl=https%3A%2F%2Fexample.com').routes;

  expect(tabs.state.routes[0].params?.scannedUrl).toBeUndefined();
});

test('leaves shared content to the share intake', () => {
  expect(linking.filter('atajo://expo-sharing')).toBe(false);
});
