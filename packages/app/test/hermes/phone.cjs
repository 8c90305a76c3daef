// Stands in for every native module and phone service that the data layer imports.
const saved = new Map()
const getItem = async (key) => saved.get(key) ?? null
const setItem = async (key, value) => void saved.set(key, value)

module.exports = {
  getItem,
  setItem,
  getAllKeys: async () => [...saved.keys()],
  secureStore: { read: getItem, write: setItem },
  serverUrl: 'https://wallet.example',
  getLocales: () => [{ languageTag: 'en-GB' }],
}
