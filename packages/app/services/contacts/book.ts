import type { BookEntry } from '@snp/contract'
import {
  Fields,
  getContactsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts'
import { isAllowed } from '../media/permissions'

export const hasAddressBook: boolean = true

export async function isBookAllowed(): Promise<boolean> {
  return (await getPermissionsAsync()).granted
}

export async function readBook(): Promise<BookEntry[] | null> {
  if (
    !(await isAllowed('contacts', { get: getPermissionsAsync, request: requestPermissionsAsync }))
  )
    return null
  const { data } = await getContactsAsync({ fields: [Fields.Name, Fields.PhoneNumbers] })
  return data.map(({ name, phoneNumbers = [] }) => ({
    name: name ?? '',
    numbers: phoneNumbers.flatMap(({ number }) => number ?? []),
  }))
}
