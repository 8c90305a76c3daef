// The native half of expo-contacts. Its JavaScript is the real one.
module.exports = {
  __esModule: true,
  default: {
    getPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestPermissionsAsync: jest.fn(),
    getContactsAsync: jest.fn(),
  },
}
