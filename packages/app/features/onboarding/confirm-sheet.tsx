import { Button, Column, confirm, EmptyState, Row, SheetFrame } from '@snp/ui'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactNode } from 'react'
import { useAccountNotice } from '../../components/account-notice'
import { OfflineNotice } from '../../components/page'
import { AskPin } from '../../components/pin/ask-pin'
import { pinStrings } from '../../components/pin/strings'
import { useMe } from '../../data/me'
import { confirmSession, useStanding } from '../../data/security'
import { signOut } from '../../data/session'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { confirmStrings } from './confirm-strings'

interface ConfirmSheetProps {
  onForgot(): void
  onDisown(): void
}

export function ConfirmSheet({ onForgot, onDisown }: ConfirmSheetProps): ReactNode {
  const t = useStrings(confirmStrings)
  const pin = useStrings(pinStrings)
  const common = useStrings(commonStrings)
  const { handle } = useMe()
  const notice = useAccountNotice()
  const { resetCause, reset, needsSupport } = useStanding().data ?? {}
  const disown = <Button label={t('disown')} kind='link' isSmall onPress={onDisown} />

  async function askToSignOut(): Promise<void> {
    const title = common('signOut')
    if (await confirm({ title, body: t('signOutBody'), action: title })) await signOut()
  }

  return (
    <SheetFrame label={t('confirmTitle')} onClose={askToSignOut} isTall isSticky>
      <Column flexGrow={1} gap={6}>
        <OfflineNotice />
        {notice}
        {resetCause ? (
          <>
            <EmptyState icon={KeyRound} title={t(resetCause)} body={t('chooseAgain')} />
            {!reset?.isOwn && (
              <Button
                label={t(needsSupport || reset ? 'askSupport' : 'chooseNew')}
                onPress={onForgot}
              />
            )}
            {disown}
          </>
        ) : (
          <AskPin
            detail={handle ? t('confirmDetail', { handle }) : undefined}
            onPin={confirmSession}
            links={
              <Row justifyContent='center' flexWrap='wrap' columnGap={24}>
                <Button label={pin('forgot')} kind='link' isSmall onPress={onForgot} />
                {disown}
              </Row>
            }
          />
        )}
      </Column>
    </SheetFrame>
  )
}
