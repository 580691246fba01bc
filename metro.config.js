const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaultConfig.resolver;

const config = mergeConfig(defaultConfig, {
    transformer: {babelTransformerPath: require.resolve('react-native-svg-transformer/react-native')},
    resolver: {
        assetExts: assetExts.filter(extension => extension !== 'svg'),
        sourceExts: [...sourceExts, 'svg'],
        blockList: [/[/\\]server[/\\]\.(venv|mypy_cache)[/\\]/],
    },
});

// Sentry's session replay and feedback form work only in a browser.
module.exports = withSentryConfig(config, {includeWebReplay: false, includeWebFeedback: false});
