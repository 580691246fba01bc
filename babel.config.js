module.exports = {
    // With the runtime's version known, Babel imports its newer helpers rather than copying them into each module.
    presets: [
        ['module:@react-native/babel-preset', {enableBabelRuntime: require('@babel/runtime/package.json').version}],
    ],
    plugins: ['react-native-worklets/plugin'],
};
