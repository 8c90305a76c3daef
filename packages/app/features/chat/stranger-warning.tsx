import type { Message } from '@snp/contract'
import { Button, Column, Notice, Row } from '@snp/ui'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { blockMember } from '../../components/people/actions'
import { CautionNotice } from '../../components/people/cautions'
import { ReportButton } from '../../components/people/report-button'
import { peopleStrings } from '../../components/people/strings'
import { useMember } from '../../data/members'
import { usePayee } from '../../data/payees'
import { defineStrings, useStrings } from '../../i18n/strings'

const strings = defineStrings('stranger', {
  warning: {
    en: 'You do not follow @{handle}. Never share your PIN or a code, or pay someone you cannot check.',
    fr: 'Vous ne suivez pas @{handle}. Ne donnez jamais votre PIN ni un code, et ne payez pas sans vérifier.',
  },
})

/** Whether the other member has written, and has had no answer. */
export function isUnanswered(messages: Message[], peerId: string): boolean {
  return messages.length > 0 && messages.every(({ senderId }) => senderId === peerId)
}

/** Shown until the member answers, follows or pays them. */
export function StrangerWarning({ peerId }: { peerId: string }): ReactNode {
  const t = useStrings(strings)
  const people = useStrings(peopleStrings)
  const peer = useMember(peerId)
  const { data: known, error } = usePayee(peerId)
  const isStranger = known
    ? known.timesPaid === 0 && ['none', 'follower'].includes(known.relation)
    : error
  if (!peer || !isStranger) return null
  return (
    <Column backgroundColor='$control' borderRadius={12}>
      <Notice icon={ShieldAlert} text={t('warning', { handle: peer.handle })} />
      {known?.cautions?.namesake && <CautionNotice of={known.cautions} />}
      <Row justifyContent='space-evenly'>
        <Button label={people('block')} kind='link' isSmall onPress={() => blockMember(peer)} />
        <ReportButton member={peerId} />
      </Row>
    </Column>
  )
}
