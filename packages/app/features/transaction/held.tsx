import { heldUntil, type Transaction } from '@snp/contract'
import { Chip, confirm, Fact } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Share from 'lucide-react-native/icons/share'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { heldStrings } from '../../components/held/strings'
import { untilAnswered } from '../../components/held/until-answered'
import { cancelHeld } from '../../data/held'
import { formatTime } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { serverUrl } from '../../services/http'
import { shareLink } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'

interface HeldProps {
  send: Transaction
}

export function ReturnDate({ send }: HeldProps): ReactNode {
  return (
    <Fact
      label={useStrings(heldStrings)('comesBack')}
      value={formatTime(heldUntil(send.createdAt), 'deadline')}
    />
  )
}

export function ShareLinkChip({ send }: HeldProps): ReactNode {
  const share = (): unknown =>
    shareLink(`${serverUrl}${send.toNumber?.linkPath}`).catch(showFailure)
  return <Chip icon={Share} label={useStrings(heldStrings)('shareLink')} onPress={share} />
}

export function CancelChip({ send: { id, amount } }: HeldProps): ReactNode {
  const t = useStrings(heldStrings)
  const cancelling = useMutation({ mutationFn: cancelHeld, ...untilAnswered })

  async function cancel(): Promise<void> {
    const question = {
      title: t('cancelTitle'),
      body: t('cancelBody', { amount }),
      action: t('cancelAction'),
    }
    if (await confirm(question)) cancelling.mutate(id)
  }

  return (
    <Chip
      icon={Undo}
      label={t('cancel')}
      isDisabled={useIsOffline() || cancelling.isPending}
      onPress={cancel}
    />
  )
}
