// The slug and scheme match the root's, so that a development build opens this project.
module.exports = {
  name: 'Atajo',
  slug: 'atajo',
  scheme: 'atajo',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
