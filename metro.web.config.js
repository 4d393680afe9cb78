const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('./metro.config');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': 'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(baseConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        WEB_MODULES[moduleName] ?? moduleName,
        platform
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
});
