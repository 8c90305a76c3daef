const { splitImports } = require('./direct-imports')

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web')
  const isRelease = api.caller((caller) => caller?.isDev === false)
  return {
    // zustand's middleware reads import.meta, which a plain script cannot parse.
    presets: [
      ['babel-preset-expo', { unstable_transformImportMeta: true, web: { reanimated: false } }],
    ],
    plugins: [
      ...(isRelease ? [splitImports] : []),
      // Only a phone's second runtime needs each worklet's source again, as text.
      ...(isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : []),
    ],
  }
}
