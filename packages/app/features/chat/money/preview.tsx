import type { Transaction } from '@snp/contract'
import { Meta } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { describeRequest } from '../../../components/requests/row'
import { useDescription } from '../../../components/transaction/describe'
import { useRequest } from '../../../data/requests'
import { useTransaction } from '../../../data/transactions'
import { currencyLabel, formatMoney } from '../../../i18n/format'

function PaymentPreview({ transaction }: { transaction: Transaction }): ReactNode {
  const { amount, status } = useDescription(transaction)
  return <Meta icon={Wallet} tone='accent' text={`${amount} ${currencyLabel()} · ${status}`} />
}

/** A card as one line of Chats, with an icon and a colour that no message has. */
export function CardPreview({ id }: { id: string }): ReactNode {
  const transaction = useTransaction(id)
  const request = useRequest(id)
  if (!request) return transaction && <PaymentPreview transaction={transaction} />
  const text = `${formatMoney(request.amount)} · ${describeRequest(request).text}`
  return <Meta icon={HandCoins} tone='accent' text={text} />
}
