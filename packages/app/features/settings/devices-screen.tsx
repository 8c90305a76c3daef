import { accountRoutes, type DeviceSession } from '@snp/contract'
import { Button, Column, IconDisc, ListRow, Meta, Sheet, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { type ReactNode, useState } from 'react'
import { useAccountNotice } from '../../components/account-notice'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { AskPin } from '../../components/pin/ask-pin'
import { useSessions } from '../../data/security'
import { formatDayAndClock } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { showDone, showFailure } from '../../services/toasts'
import { settingsStrings } from './strings'

export function DevicesScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const sessions = useSessions()
  const [target, setTarget] = useState<DeviceSession | null>(null)
  const close = (): void => setTarget(null)
  const nameOf = ({ device }: DeviceSession): string => device || t('unnamedDevice')

  async function revoke(session: DeviceSession, pin?: string): Promise<void> {
    await call(accountRoutes.revokeSession, { params: { id: session.id }, body: { pin } })
    await sessions.refresh()
    close()
    showDone(t('revoked', { device: nameOf(session) }))
  }

  const eviction = useMutation({
    mutationFn: (session: DeviceSession) => revoke(session),
    onError: showFailure,
  })

  function renderSession(session: DeviceSession): ReactNode {
    const since = t('signedInAt', { time: formatDayAndClock(session.createdAt) })
    return (
      <ListRow
        key={session.id}
        title={nameOf(session)}
        titleLines={2}
        leading={<IconDisc of={Smartphone} />}
        detail={
          session.isCurrent ? (
            <Meta icon={Check} tone='positive' text={t('thisDevice')} />
          ) : (
            <Meta
              text={session.isConfirmed ? since : t('unconfirmedSince', { since })}
              tone={session.isConfirmed ? undefined : 'danger'}
              lines={5}
            />
          )
        }
        action={
          !session.isCurrent && (
            <Button
              label={t('revoke')}
              spokenLabel={t('revokeDevice', { device: nameOf(session) })}
              kind='secondary'
              isSmall
              isLoading={eviction.isPending && eviction.variables === session}
              onPress={() => (session.isConfirmed ? setTarget(session) : eviction.mutate(session))}
            />
          )
        }
      />
    )
  }

  return (
    <Page title={t('devices')} pinned={useAccountNotice()}>
      <Text tone='muted'>{t('devicesHelp')}</Text>
      <Loaded of={sessions}>{({ items }) => <Column>{items.map(renderSession)}</Column>}</Loaded>
      {target && (
        <Sheet label={t('revokeDevice', { device: nameOf(target) })} onClose={close} isTall>
          <AskPin onPin={(pin) => revoke(target, pin)} onForgot={close} />
        </Sheet>
      )}
    </Page>
  )
}
