const ignored = ['/node_modules/', '<rootDir>/dist/', '<rootDir>/e2e/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...ignored, '\\.phone\\.test\\.ts$'],
      testEnvironment: '<rootDir>/testing/logicEnvironment.js',
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.phone.test.ts'],
      testPathIgnorePatterns: ignored,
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
    },
  ],
};
