// The native half of expo-contacts. Its JavaScript is the real one.
module.exports = {
  __esModule: true,
  default: { requestPermissionsAsync: jest.fn(), getContactsAsync: jest.fn() },
}
