// Expo's default, except that the web bundle omits the worklets' source text. Only phones use it.
const NATIVE_CONFIG = { presets: ['babel-preset-expo'] };

const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? WEB_CONFIG : NATIVE_CONFIG;
