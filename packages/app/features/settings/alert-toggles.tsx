import { type AlertKind, alertKinds, isAlwaysOn } from '@snp/contract'
import { ToggleRow } from '@snp/ui'
import type { ReactNode } from 'react'
import { alertSwitches, useMe } from '../../data/me'
import { defineStrings, useStrings } from '../../i18n/strings'

const strings = defineStrings('alert-kinds', {
  alwaysOn: { en: 'Always on', fr: 'Toujours activé' },
  txn: { en: 'Payments', fr: 'Paiements' },
  follow: { en: 'New followers', fr: 'Nouveaux abonnés' },
  like: { en: 'Likes', fr: 'Mentions J’aime' },
  comment: { en: 'Comments and mentions', fr: 'Commentaires et @mentions' },
  message: { en: 'Messages', fr: 'Messages' },
  security: { en: 'Security', fr: 'Sécurité' },
})

function AlertToggle({ kind }: { kind: AlertKind }): ReactNode {
  const t = useStrings(strings)
  const isMuted = useMe().mutedKinds.includes(kind)
  return (
    <ToggleRow
      title={t(kind)}
      detail={isAlwaysOn(kind) ? t('alwaysOn') : undefined}
      isOn={alertSwitches.useWish(kind) ?? !isMuted}
      onChange={isAlwaysOn(kind) ? undefined : (isOn) => alertSwitches.set(kind, isOn)}
    />
  )
}

/** One switch for each kind of alert. A switch that could not be saved goes back. */
export function AlertToggles(): ReactNode {
  return alertKinds.map((kind) => <AlertToggle key={kind} kind={kind} />)
}
