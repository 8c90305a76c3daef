import { peopleLimits, requestRoutes } from '@snp/contract'
import { Button, Column, EmptyState, SearchField, SheetFrame } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { v4 as uuid } from 'uuid'
import { Loaded } from '../../components/loaded'
import { OfflineNotice } from '../../components/page'
import { MoreButton } from '../../components/paged-list'
import { type AmountEntry, AmountForm } from '../../components/payment/amount-form'
import { PayeeRow } from '../../components/payment/payee-row'
import { PersonRow } from '../../components/people/person-row'
import { NoMatch, useSettledText } from '../../components/people/search'
import { peopleStrings } from '../../components/people/strings'
import { requestStrings } from '../../components/requests/strings'
import { usePayee } from '../../data/payees'
import { usePeopleList } from '../../data/people'
import { hearRequest } from '../../data/requests'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack, goInstead, goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { call, isDefiniteRefusal, messageOf, refusalOf } from '../../services/http'
import { showDone } from '../../services/toasts'
import { useMemberId } from '../../stores/session'

function FriendStep({ onPick }: { onPick(id: string): void }): ReactNode {
  const t = useStrings(requestStrings)
  const people = useStrings(peopleStrings)
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)
  const list = usePeopleList(useMemberId(), 'friends', text)
  const friends = list.items

  function renderFriends(): ReactNode {
    if (friends.length > 0) {
      return friends.map((friend) => (
        <PersonRow key={friend.id} entry={friend} onPress={() => onPick(friend.id)} />
      ))
    }
    if (text) return <NoMatch text={text} />
    return (
      <EmptyState icon={Users} title={t('noFriends')} body={people('nobodyHelp')}>
        <Button label={people('findPeople')} isSmall onPress={() => goToTab('Discover')} />
      </EmptyState>
    )
  }

  return (
    <>
      <SearchField
        label={people('search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={peopleLimits.searchLength}
      />
      <Loaded of={list}>{renderFriends}</Loaded>
      <MoreButton list={list} />
    </>
  )
}

function AmountStep({ payerId }: { payerId: string }): ReactNode {
  const t = useStrings(requestStrings)
  // One key for the sheet, so that trying again after a lost reply does not ask twice.
  const [key] = useState(() => uuid())
  const ask = useMutation({
    mutationFn: (entry: AmountEntry) =>
      call(requestRoutes.create, { key, body: { payerId, ...entry } }),
    onSuccess: hearRequest,
  })

  function showEarlier(error: unknown): void {
    const id = refusalOf(error)?.details?.requestId
    if (typeof id !== 'string') return
    showDone(t('alreadyMade'))
    goInstead('MoneyRequest', { id })
  }

  const failure =
    ask.error && (isDefiniteRefusal(ask.error) ? messageOf(ask.error) : t('unconfirmed'))
  return (
    <Loaded of={usePayee(payerId)}>
      {(payer) => (
        <>
          <PayeeRow payee={payer} />
          <AmountForm
            hasNote
            action={t('send')}
            isBusy={ask.isPending}
            failure={failure}
            onContinue={(entry) =>
              ask.mutate(entry, {
                onSuccess: ({ id }) => goInstead('MoneyRequest', { id }),
                onError: showEarlier,
              })
            }
          />
        </>
      )}
    </Loaded>
  )
}

export function NewRequestScreen({ route: { params } }: RouteProps<'RequestMoney'>): ReactNode {
  const t = useStrings(requestStrings)
  const common = useStrings(commonStrings)
  const [pickedId, setPickedId] = useState<string>()
  const payerId = params?.from ?? pickedId
  const back = { label: common('back'), onPress: () => setPickedId(undefined) }
  return (
    <SheetFrame
      label={t('from')}
      isTall
      isSticky
      onClose={goBack}
      back={pickedId ? back : undefined}
    >
      <Column flexGrow={1} gap={6}>
        <OfflineNotice />
        {payerId ? <AmountStep payerId={payerId} /> : <FriendStep onPick={setPickedId} />}
      </Column>
    </SheetFrame>
  )
}
