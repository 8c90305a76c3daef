import { accountRoutes, linkOfContact, type Standing } from '@snp/contract'
import { Button, Column, Notice } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import Hourglass from 'lucide-react-native/icons/hourglass'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { useMe } from '../data/me'
import { refreshSecurity, useStanding } from '../data/security'
import { useService } from '../data/service'
import { formatDayAndClock } from '../i18n/format'
import { defineStrings, useStrings } from '../i18n/strings'
import { call } from '../services/http'
import { openLink } from '../services/open-link'
import { showFailure } from '../services/toasts'

const strings = defineStrings('account-notice', {
  suspended: {
    en: 'Your account is suspended. You cannot post, message or pay. Your balance is kept.',
    fr: 'Votre compte est suspendu. Vous ne pouvez ni publier, ni écrire, ni payer. Votre solde est conservé.',
  },
  appeal: { en: 'To contest it, contact {contact}.', fr: 'Pour contester, contactez {contact}.' },
  contact: { en: 'Contact support', fr: 'Contacter l’assistance' },
  resetHere: {
    en: 'Your new PIN works from {time}. No money leaves until then.',
    fr: 'Votre nouveau code PIN sera actif le {time}. Aucune sortie d’argent d’ici là.',
  },
  resetElsewhere: {
    en: 'Another device asked for a new PIN. Not you? Cancel it before {time}.',
    fr: 'Un autre appareil a demandé un nouveau code PIN. Pas vous ? Annulez avant le {time}.',
  },
  resetBySupport: {
    en: 'After support’s reset, a PIN chosen on another device works from {time}. Not you? Tell support.',
    fr: 'Après l’aide de l’assistance, un code PIN choisi sur un autre appareil sera actif le {time}. Pas vous ? Prévenez-la.',
  },
  cancelReset: { en: 'Cancel the reset', fr: 'Annuler la réinitialisation' },
  moving: {
    en: 'This account moves to a number ending in {lastDigits} on {time}. No money leaves until then.',
    fr: 'Ce compte passe le {time} à un numéro finissant par {lastDigits}. Aucune sortie d’argent d’ici là.',
  },
  cancelMove: { en: 'Cancel the change', fr: 'Annuler le changement' },
})

interface WaitingProps {
  text: string
  /** True when someone other than the member may have asked for the change. */
  isAlarming?: boolean
  cancel?: {
    label: string
    route: typeof accountRoutes.cancelPinReset | typeof accountRoutes.cancelNumberChange
  }
}

function Waiting({ text, isAlarming, cancel }: WaitingProps): ReactNode {
  const cancelling = useMutation({
    mutationFn: async () => cancel && call(cancel.route),
    onError: showFailure,
    onSettled: refreshSecurity,
  })
  return (
    <Column backgroundColor='$control' borderRadius={12}>
      <Notice
        icon={isAlarming ? ShieldAlert : Hourglass}
        tone={isAlarming ? 'danger' : undefined}
        text={text}
      />
      {cancel && (
        <Button
          label={cancel.label}
          kind='link'
          isSmall
          isLoading={cancelling.isPending}
          onPress={cancelling.mutate}
        />
      )}
    </Column>
  )
}

function PendingChange({ reset, numberChange, isConfirmed }: Standing): ReactNode {
  const t = useStrings(strings)
  if (numberChange) {
    const text = t('moving', { ...numberChange, time: formatDayAndClock(numberChange.heldUntil) })
    const cancel = { label: t('cancelMove'), route: accountRoutes.cancelNumberChange }
    return <Waiting text={text} isAlarming={!isConfirmed} cancel={cancel} />
  }
  if (!reset) return null
  const ofOthers = reset.canCancel ? 'resetElsewhere' : 'resetBySupport'
  return (
    <Waiting
      text={t(reset.isOwn ? 'resetHere' : ofOthers, { time: formatDayAndClock(reset.heldUntil) })}
      isAlarming={!reset.isOwn}
      cancel={
        reset.canCancel
          ? { label: t('cancelReset'), route: accountRoutes.cancelPinReset }
          : undefined
      }
    />
  )
}

function Suspension(): ReactNode {
  const t = useStrings(strings)
  const contact = useService()?.supportContact
  const text = contact ? `${t('suspended')} ${t('appeal', { contact })}` : t('suspended')
  return (
    <Column backgroundColor='$control' borderRadius={12}>
      <Notice icon={Ban} tone='danger' text={text} />
      {contact && (
        <Button
          label={t('contact')}
          kind='link'
          isSmall
          onPress={() => openLink(linkOfContact(contact))}
        />
      )}
    </Column>
  )
}

/** What to pin under a header while a new PIN or number waits, or the account is suspended. Else null. */
export function useAccountNotice(): ReactNode {
  const standing = useStanding().data
  const { status } = useMe()
  if (standing?.reset || standing?.numberChange) return <PendingChange {...standing} />
  return status === 'suspended' ? <Suspension /> : null
}
