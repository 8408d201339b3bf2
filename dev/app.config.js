// Expo derives a development build's launch link from the slug, so it must match the root's.
module.exports = {
  name: 'Atajo',
  slug: 'atajo',
  scheme: 'atajo-dev',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
