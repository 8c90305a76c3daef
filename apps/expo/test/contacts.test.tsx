import { randomPhone } from '@snp/api/testing/client'
import { screen } from '@testing-library/react-native'
import { member, openApp, tap, tapDigits, type } from './support/app'
import contacts from './support/contacts'
import { granted } from './support/permissions'

test('the address book is read only with consent and permission', async () => {
  const mother = await member({ displayName: 'Salimata Kaboré' })
  await mother.put('/me/privacy', { isFoundByNumber: true })
  granted.contacts = false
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
  granted.contacts = true
  await tap(/Find your contacts/)
  await tap('Check my contacts')
  await screen.findByText('Maman')
  expect(contacts.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('Send pays a number from the book, and its name there stays on the phone', async () => {
  const [me, known, phone] = [
    await member({ balance: 5_000 }),
    await member({ displayName: 'Moussa Diallo' }),
    randomPhone(),
  ]
  await known.put('/me/privacy', { isFoundByNumber: true })
  const entry = (name, ...numbers) => ({
    name,
    phoneNumbers: numbers.map((number) => ({ number })),
  })
  contacts.requestPermissionsAsync.mockResolvedValueOnce({ granted: true })
  contacts.getContactsAsync.mockResolvedValue({
    data: [
      entry('Maman', phone.slice(4), '07 12 34 56', '27 22 44 55 66'),
      entry('Tonton Paris', '+33 6 12 34 56 78'),
      entry('Mécano', known.phone),
    ],
  })
  await openApp(me)
  await tap('Wallet')
  await tap('Send')
  await tap('Choose from your address book')
  await screen.findByText('No mobile number in an XOF country')
  expect(screen.getAllByText('Maman')).toHaveLength(2)
  expect(screen.getAllByText(/old 8-digit number/)).toHaveLength(1)

  await type('Number, name or @handle', 'meca')
  await tap(/Mécano/)
  await screen.findByText('Moussa Diallo')
  await tap('Back')
  await type('Number, name or @handle', phone)
  await tap(/Maman/)
  await tapDigits('500')
  await tap('Continue')
  await tap('Send 500 XOF')
  await tapDigits('1234')
  await screen.findByText('Not accepted yet')
  await tap(/wallet/i)
  expect(await screen.findByRole('button', { name: /Maman/ })).toHaveTextContent(/Waiting.*−500/)
  const { body } = await me.get('/transactions?type=send')
  expect(body.items).toMatchObject([{ status: 'pending', toNumber: { phone } }])
  expect(JSON.stringify(body)).not.toContain('Maman')
})
