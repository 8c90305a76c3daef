module.exports = {
  // zustand's middleware reads import.meta, which a plain script cannot parse.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
}
