const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
// Its default entry is a UMD file, whose imports Metro cannot follow.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'jsonc-parser' ? 'jsonc-parser/lib/esm/main.js' : name, platform);
// A module runs when it is first used, which keeps charts and catalogs out of the cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: './global.css' });
