const path = require('node:path');

const alias = Object.fromEntries(
  ['app', 'features', 'shared'].map((layer) => [`@${layer}`, path.join(__dirname, 'src', layer)]),
);

module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [['module-resolver', { alias }]],
  // Leaves Paper's unused components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
