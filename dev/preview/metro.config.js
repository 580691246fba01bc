const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 8000}`;

function servePage(metroMiddleware) {
    return (request, response, next) => {
        if (new URL(request.url, 'http://localhost').pathname !== '/') {
            return metroMiddleware(request, response, next);
        }
        const page = fs.readFileSync(path.join(__dirname, 'index.html'), 'utf8');
        response.setHeader('Content-Type', 'text/html; charset=utf-8');
        response.end(page.replace('{{apiUrl}}', apiUrl));
    };
}

module.exports = mergeConfig(phoneConfig, {
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: [],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                {...context, preferNativePlatform: false},
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
    transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
    serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
    server: {enhanceMiddleware: servePage},
});
