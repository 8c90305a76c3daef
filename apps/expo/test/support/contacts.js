// The native half of expo-contacts. Its JavaScript is the real one.
const { getting, requesting } = require('./permissions')

module.exports = {
  __esModule: true,
  default: {
    getPermissionsAsync: getting('contacts'),
    requestPermissionsAsync: requesting('contacts'),
    getContactsAsync: jest.fn(),
  },
}
