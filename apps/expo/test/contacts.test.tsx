import { screen } from '@testing-library/react-native'
import { member, openApp, tap } from './support/app'
import contacts from './support/contacts'

test('the address book is read only with consent and permission', async () => {
  const mother = await member({ displayName: 'Salimata Kaboré' })
  await mother.put('/me/privacy', { isFoundByNumber: true })
  contacts.requestPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true })
  // Android leaves out a name or the numbers that a contact lacks.
  contacts.getContactsAsync.mockResolvedValue({
    data: [
      { name: 'No number' },
      { phoneNumbers: [{ number: '111' }, {}] },
      { name: 'Maman', phoneNumbers: [{ number: mother.phone.slice(4) }] },
    ],
  })
  await openApp(await member())
  await tap('Discover')
  await tap(/Find your contacts/)
  expect(contacts.requestPermissionsAsync).not.toHaveBeenCalled()
  await tap('Check my contacts')
  await screen.findByText(/Allow contacts in Settings/)
  expect(contacts.getContactsAsync).not.toHaveBeenCalled()

  await tap('Cancel')
  await tap(/Find your contacts/)
  await tap('Check my contacts')
  await screen.findByText('Maman')
})
