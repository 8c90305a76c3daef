import { requestRoutes } from '@snp/contract'
import { Column, IconDisc, ListRow, SheetFrame } from '@snp/ui'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { OfflineNotice } from '../../components/page'
import { type AmountEntry, AmountForm } from '../../components/payment/amount-form'
import { PayeeRow } from '../../components/payment/payee-row'
import { PersonRow } from '../../components/people/person-row'
import { requestStrings } from '../../components/requests/strings'
import { usePayee } from '../../data/payees'
import { hearRequest } from '../../data/requests'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack, goInstead } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { call } from '../../services/http'
import { PayerPicker } from './payer-picker'
import { splitStrings } from './splits/strings'
import { useAsking } from './use-asking'

function PayerStep({ onPick }: { onPick(id: string): void }): ReactNode {
  const t = useStrings(splitStrings)
  return (
    <>
      <ListRow
        title={t('new')}
        detail={t('newHelp')}
        leading={<IconDisc of={Users} tone='accent' />}
        onPress={() => goInstead('NewSplit')}
      />
      <PayerPicker renderRow={(id) => <PersonRow entry={{ id }} onPress={() => onPick(id)} />} />
    </>
  )
}

function AmountStep({ payerId }: { payerId: string }): ReactNode {
  const t = useStrings(requestStrings)
  const { ask, isBusy, failure } = useAsking('MoneyRequest', async (key, entry: AmountEntry) => {
    const request = await call(requestRoutes.create, { key, body: { payerId, ...entry } })
    hearRequest(request)
    return request
  })
  return (
    <Loaded of={usePayee(payerId)}>
      {(payer) => (
        <>
          <PayeeRow payee={payer} />
          <AmountForm
            hasNote
            action={t('send')}
            isBusy={isBusy}
            failure={failure}
            onContinue={ask}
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
        {payerId ? <AmountStep payerId={payerId} /> : <PayerStep onPick={setPickedId} />}
      </Column>
    </SheetFrame>
  )
}
