const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const ENTRY = path.join(__dirname, 'index.js');

/** `STAND_IN=1 npm start` points debug builds at the stand-in. Release bundles ignore it. */
function resolveRequest(context, moduleName, platform) {
  const useStandIn =
    context.dev &&
    process.env.STAND_IN === '1' &&
    context.originModulePath === ENTRY &&
    moduleName === './src/app/App';
  const name = useStandIn ? './tools/native/StandInApp' : moduleName;
  return context.resolveRequest(context, name, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
