import type { Cautions } from '@snp/contract'
import { Notice } from '@snp/ui'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { defineStrings, useStrings } from '../../i18n/strings'

const strings = defineStrings('cautions', {
  namesake: {
    en: 'This is not @{namesake}, whom you know by a name like this one.',
    fr: 'Ce n’est pas @{namesake}, que vous connaissez sous un nom semblable.',
  },
  wasRenamed: {
    en: 'This account changed its name in the last week.',
    fr: 'Ce compte a changé de nom il y a moins d’une semaine.',
  },
  isNew: { en: 'This account is less than a week old.', fr: 'Ce compte a moins d’une semaine.' },
})

const order = ['namesake', 'wasRenamed', 'isNew'] as const

export function hasCautions(cautions?: Cautions): boolean {
  return order.some((name) => cautions?.[name])
}

/** Warns that a payee may be posing as someone else. A new account alone is not shown as a danger. */
export function CautionNotice({ of: cautions }: { of?: Cautions }): ReactNode {
  const t = useStrings(strings)
  if (!cautions || !hasCautions(cautions)) return null
  const { namesake, wasRenamed } = cautions
  const lines = order
    .filter((name) => cautions[name])
    .map((name) => t(name, { namesake: namesake ?? '' }))
  return (
    <Notice
      icon={ShieldAlert}
      tone={namesake || wasRenamed ? 'danger' : undefined}
      text={lines.join(' ')}
    />
  )
}
