const ignored = ['/node_modules/', '<rootDir>/dist/', '<rootDir>/e2e/'];

const phone = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.phone.test.ts'],
  testPathIgnorePatterns: [...ignored, '\\.android\\.test\\.tsx$'],
  testEnvironment: '<rootDir>/testing/phoneEnvironment.js',
  setupFiles: ['<rootDir>/testing/phone/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@mhpdev|@dr.pogodin)',
  ],
  // Lucide gives React Native .mjs files, which the preset does not transform.
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...ignored, '\\.phone\\.test\\.ts$'],
      testEnvironment: '<rootDir>/testing/logicEnvironment.js',
    },
    phone,
    // The app's journeys again, with React Native's Android files in place of its iOS ones.
    {
      ...phone,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/app/App*.test.tsx'],
      testPathIgnorePatterns: ignored,
    },
  ],
};
