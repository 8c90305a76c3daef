// An export for both phones would run Babel twice on each file, mostly with the same result.
const { hash } = require('node:crypto')
const { unstable_transformerPath } = require('expo/metro-config')

const expo = require(unstable_transformerPath)

/** What Babel or Metro replaces with one platform's value. */
const readsPlatform = /Platform|EXPO_OS/
const awaitingOtherPhone = new Map()

exports.transform = async (config, root, path, source, options) => {
  const { platform, ...rest } = options
  const transform = () => expo.transform(config, root, path, source, options)
  const isAlike = platform !== 'web' && rest.type === 'module' && !readsPlatform.test(source)
  if (rest.dev || !isAlike) return transform()

  const key = JSON.stringify([path, hash('sha256', source), rest])
  const result = awaitingOtherPhone.get(key) ?? transform()
  if (!awaitingOtherPhone.delete(key)) awaitingOtherPhone.set(key, result)
  return result
}
