module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web')
  return {
    // zustand's middleware reads import.meta, which a plain script cannot parse.
    presets: [
      ['babel-preset-expo', { unstable_transformImportMeta: true, web: { reanimated: false } }],
    ],
    // Only a phone's second runtime needs each worklet's source again, as text.
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  }
}
