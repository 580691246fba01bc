module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/consoleGuard.ts'],
    moduleNameMapper: {'\\.svg$': '<rootDir>/__tests__/support/SvgMock.ts'},
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|lucide-react-native|@rneui|@shopify|@noble|@sentry|uuid))',
    ],
    // React Native loads components on first use, so on a cold cache the first test of a file includes their transforms.
    testTimeout: 120000,
    // Each screen test file loads the whole app, so a single process would pass 2 GB of heap.
    workerIdleMemoryLimit: '1GB',
};
