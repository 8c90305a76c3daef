import {
  formatPhone,
  type HolderLookup,
  type LinkedMethod,
  methodNames,
  methodRoutes,
} from '@snp/contract'
import { ErrorText, Field, ListRow, Meta, RowsSkeleton } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { LinkRows } from '../../components/methods/link-rows'
import { MethodDisc } from '../../components/methods/method-disc'
import { methodStrings } from '../../components/methods/strings'
import { useMe } from '../../data/me'
import { showLinked, useLookup } from '../../data/methods'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, isDefiniteRefusal, messageOf, retryUnanswered } from '../../services/http'
import { type Confirmation, ConfirmTopUp } from './confirm'
import { topUpAndSendStrings } from './strings'

interface OwnNumberProps extends Confirmation {
  /** Leads to the other ways of topping up. */
  change: ReactNode
}

function Holder({
  lookup,
  change,
  ...confirmation
}: OwnNumberProps & { lookup: HolderLookup }): ReactNode {
  const t = useStrings(topUpAndSendStrings)
  const methodText = useStrings(methodStrings)
  const language = useLanguage()
  const number = formatPhone(useMe().phone).replaceAll(' ', '\u00a0')
  const [typedName, setTypedName] = useState('')
  const { kind, lookupId, holderName, canPayOut } = lookup

  const linking = useMutation({
    mutationFn: (): Promise<LinkedMethod> =>
      call(methodRoutes.link, { body: { lookupId, holderName: typedName || undefined } }),
    retry: retryUnanswered,
    onSuccess: (method) => showLinked(method),
  })

  return (
    <>
      <ListRow
        title={methodNames[kind][language]}
        detail={<Meta text={holderName ? `${holderName} · ${number}` : number} lines={3} />}
        leading={<MethodDisc kind={kind} />}
        action={change}
      />
      {!holderName && (
        <Field
          label={methodText('holderName')}
          hint={methodText('noLookup')}
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize='words'
        />
      )}
      <ConfirmTopUp
        {...confirmation}
        label={t('linkAndTopUp', { amount: confirmation.amount })}
        canPayOut={canPayOut}
        getMethod={() => linking.mutateAsync()}
      />
    </>
  )
}

/** For a member with nothing linked: her own number, at the operator that its prefix names. */
export function OwnNumber(props: OwnNumberProps): ReactNode {
  const loading = useLookup(useMe().phone)
  if (isDefiniteRefusal(loading.error)) {
    return (
      <>
        <ErrorText>{messageOf(loading.error)}</ErrorText>
        <LinkRows />
      </>
    )
  }
  return (
    <Loaded of={loading} skeleton={<RowsSkeleton count={1} />}>
      {(lookup) => <Holder lookup={lookup} {...props} />}
    </Loaded>
  )
}
