const PHONE_ONLY_LIBRARIES = [
    '@invertase/react-native-apple-authentication',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-google-signin/google-signin',
    '@sentry/react-native',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-fbsdk-next',
    'react-native-haptic-feedback',
    'react-native-image-crop-picker',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-navigation',
    'react-native-notify-kit',
    'react-native-share',
    'react-native-sound',
    'react-native-vision-camera',
    'react-native-webview',
];

/** Restricts the imports of `files`, which may not import from the directories in `upperLayers`. */
function restrictImports(files, upperLayers) {
    const paths = [
        {name: 'react-native', importNames: ['Alert', 'BackHandler'], message: 'Use the injected Device.'},
        {name: 'lucide-react-native', message: 'Import from lucide-react-native/icons/<name>.'},
    ];
    const patterns = [
        {group: PHONE_ONLY_LIBRARIES, message: 'Only src/native imports phone-only libraries.'},
        {
            group: ['dev', 'native', ...upperLayers].map(directory => `**/${directory}/**`),
            message: 'Imports point one way: screens, hooks and components, services, entities.',
        },
    ];
    return {files, rules: {'no-restricted-imports': ['error', {paths, patterns}]}};
}

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['build/', '/server/', 'src/generated/', 'vendor/'],
    overrides: [
        {
            files: ['*.ts', '*.tsx'],
            rules: {
                '@typescript-eslint/no-explicit-any': 'error',
                '@typescript-eslint/no-non-null-assertion': 'error',
            },
        },
        restrictImports(['src/**'], []),
        restrictImports(['src/components/**', 'src/hooks/**'], ['screens']),
        restrictImports(['src/services/**'], ['screens', 'components', 'hooks']),
        restrictImports(['src/entities/**'], ['screens', 'components', 'hooks', 'services']),
        {files: ['src/native/**'], rules: {'no-restricted-imports': ['error', {patterns: ['**/dev/**']}]}},
    ],
};
