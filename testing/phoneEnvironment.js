module.exports = require('./withSqlite')(
  require('@react-native/jest-preset/jest/react-native-env'),
);
