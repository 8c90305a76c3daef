import { describeError } from '@snp/contract'
import { Button, Column, confirm, Notice, Row, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { Amount } from '../../components/amount'
import { heldStrings } from '../../components/held/strings'
import { untilAnswered } from '../../components/held/until-answered'
import { PayeeRow } from '../../components/payment/payee-row'
import { acceptClaim, type ClaimEntry, declineClaim } from '../../data/held'
import { useMember } from '../../data/members'
import { formatCount, formatTime } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go, goInstead } from '../../navigation/go'
import { isShowing } from '../../navigation/links'
import { showDone } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'

interface ClaimCardProps {
  claim: ClaimEntry
  /** When the only claim is accepted, its receipt replaces the list. */
  isOnly: boolean
}

export function ClaimCard({ claim, isOnly }: ClaimCardProps): ReactNode {
  const t = useStrings(heldStrings)
  const language = useLanguage()
  const { id, amount, note, obstacle, expiresAt } = claim
  const sender = useMember(claim.senderId ?? '')
  const accepting = useMutation({
    mutationFn: acceptClaim,
    onSuccess(receipt) {
      if (isShowing('claims')) (isOnly ? goInstead : go)('Transaction', { id: receipt.id })
    },
    ...untilAnswered,
  })
  const declining = useMutation({
    mutationFn: declineClaim,
    onSuccess: () => showDone(t('declined')),
    ...untilAnswered,
  })
  const isOffline = useIsOffline()

  async function decline(): Promise<void> {
    const question = {
      title: t('declineTitle'),
      body: t('declineBody', { amount }),
      action: t('decline'),
    }
    if (await confirm(question)) declining.mutate(id)
  }

  return (
    <Column
      gap={10}
      paddingTop={8}
      paddingBottom={20}
      borderBottomWidth={isOnly ? 0 : 1}
      borderColor='$line'
    >
      {sender && <PayeeRow payee={sender} onPress={() => go('Profile', { id: sender.id })} />}
      <Amount text={formatCount(amount)} />
      {note && <Text>{note}</Text>}
      <Text kind='caption' tone='muted'>
        {`${t('notYours')} ${t('goesBack', { date: formatTime(expiresAt, 'deadline') })}`}
      </Text>
      {obstacle && <Notice icon={CircleAlert} text={describeError(obstacle, language)} />}
      {obstacle !== 'number_unproved' && (
        <Row gap={8}>
          <Button
            label={t('decline')}
            spokenLabel={t('declineAmount', { amount })}
            kind='secondary'
            isWide
            isDisabled={isOffline || accepting.isPending}
            isLoading={declining.isPending}
            onPress={decline}
          />
          <Button
            label={t('accept')}
            kind={isOnly ? 'primary' : 'soft'}
            spokenLabel={t('acceptAmount', { amount })}
            isWide
            isDisabled={isOffline || declining.isPending || obstacle === 'claim_over_cap'}
            isLoading={accepting.isPending}
            onPress={() => accepting.mutate(id)}
          />
        </Row>
      )}
    </Column>
  )
}
