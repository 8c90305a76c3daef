const babelJest = require('babel-jest')

const transformed = new Map()

/** Babel takes half of a first run, and its output differs by platform only where EXPO_OS is read. */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'metro', platform },
  })
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, options) {
      const key = `${source.includes('EXPO_OS') ? platform : ''} ${path} ${source}`
      if (!transformed.has(key)) transformed.set(key, babel.process(source, path, options))
      return transformed.get(key)
    },
  }
}
