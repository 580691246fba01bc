module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|lucide-react-native|@rneui|@shopify|@noble|@sentry|uuid))',
    ],
};
