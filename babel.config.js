const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must run first and the worklets plugin last.
  plugins: [
    ['babel-plugin-react-compiler', { sources: [path.join(__dirname, 'src')] }],
    'react-native-worklets/plugin',
  ],
};
