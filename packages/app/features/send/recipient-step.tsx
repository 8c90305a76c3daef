import { countryOf, foldText, type Person, peopleLimits, readTypedNumbers } from '@snp/contract'
import {
  Column,
  EmptyState,
  IconButton,
  Row,
  RowsSkeleton,
  SearchField,
  SectionLabel,
} from '@snp/ui'
import Ban from 'lucide-react-native/icons/ban'
import ScanLine from 'lucide-react-native/icons/scan-line'
import SearchX from 'lucide-react-native/icons/search-x'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { useDebounce } from 'use-debounce'
import { Loaded } from '../../components/loaded'
import { readPayLink } from '../../components/payment/pay-link'
import { PayeeRow } from '../../components/payment/payee-row'
import { useMe } from '../../data/me'
import { useContacts, useNamed } from '../../data/payees'
import { usePeopleSearch } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import { keepBookName } from '../../stores/book-names'
import { BookRows, OpenBookRow, useBookMatches } from './address-book'
import { RecentNumbers } from './recent-numbers'
import { sendStrings } from './strings'
import { TypedNumberRows } from './typed-numbers'

const maxContactsShown = 30

/** A member, or a phone number. */
export interface Recipient {
  to?: string
  phone?: string
}

export function RecipientStep({ onPick }: { onPick(recipient: Recipient): void }): ReactNode {
  const t = useStrings(sendStrings)
  const me = useMe()
  const [typed, setTyped] = useState('')
  const wanted = foldText(typed).replace(/^@/, '')
  const contacts = useContacts()
  const home = countryOf(me.phone) ?? 'CI'
  const written = readTypedNumbers(typed, home)
  const isWholeNumber = written?.problem === null
  const inBook = useBookMatches(wanted)
  // A phone number is never sent to the people search. A handle made of digits is found with its @.
  const search = usePeopleSearch(useDebounce(written ? '' : wanted, 250)[0])
  const found = useNamed(search)
  const known = useNamed(contacts)
    .filter(({ handle, displayName }) => `${handle} ${foldText(displayName)}`.includes(wanted))
    .slice(0, maxContactsShown)

  function pick(recipient: Recipient): void {
    Keyboard.dismiss()
    onPick(recipient)
  }

  function pickNumber(phone: string, name?: string): void {
    keepBookName(phone, name)
    pick({ phone })
  }

  function renderGroup(label: string, people: Person[]): ReactNode {
    if (people.length === 0) return null
    return (
      <Column>
        <SectionLabel label={label} />
        {people.map((person) => (
          <PayeeRow key={person.id} payee={person} onPress={() => pick({ to: person.id })} />
        ))}
      </Column>
    )
  }

  function renderStrangers(): ReactNode {
    const strangers = found.filter(
      ({ id }) => id !== me.id && !known.some((contact) => contact.id === id),
    )
    const isEmpty = strangers.length + known.length + inBook.length === 0
    const isOwn = wanted === me.handle || (isEmpty && foldText(me.displayName).includes(wanted))
    return (
      <>
        {isOwn && <EmptyState icon={Ban} title={t('ownCode')} />}
        {isEmpty && !isOwn && (
          <EmptyState icon={SearchX} title={t('nobody')} body={t('tryNumber')} />
        )}
        {renderGroup(t('others'), strangers)}
      </>
    )
  }

  function type(text: string): void {
    const link = readPayLink(text)
    if (link) goInstead('Send', link)
    else setTyped(text.slice(0, peopleLimits.searchLength))
  }

  return (
    <Column gap={8}>
      <Row gap={4}>
        <Column flex={1}>
          <SearchField label={t('search')} value={typed} onChangeText={type} />
        </Column>
        <IconButton icon={ScanLine} label={t('scan')} onPress={() => goInstead('Scan')} />
      </Row>
      {written && <TypedNumberRows {...written} onPick={pickNumber} />}
      <OpenBookRow home={home} />
      {wanted === '' && <RecentNumbers onPick={pickNumber} />}
      {!isWholeNumber && renderGroup(t('contacts'), known)}
      {!isWholeNumber && <BookRows contacts={inBook} onPick={pickNumber} />}
      {wanted !== '' && !written && (
        <Loaded of={search} skeleton={<RowsSkeleton count={2} />}>
          {renderStrangers}
        </Loaded>
      )}
      {wanted === '' && (
        <Loaded of={contacts}>
          {(items) =>
            items.length + inBook.length === 0 && (
              <EmptyState icon={Users} title={t('noContacts')} body={t('noContactsHelp')} />
            )
          }
        </Loaded>
      )}
    </Column>
  )
}
