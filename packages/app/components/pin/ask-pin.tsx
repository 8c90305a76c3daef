import { Button, haptic, Notice } from '@snp/ui'
import Lock from 'lucide-react-native/icons/lock'
import { type ReactNode, useState } from 'react'
import { useStanding } from '../../data/security'
import { formatDuration } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { isRefusedWith, messageOf } from '../../services/http'
import { useIsOffline } from '../../stores/connection'
import { useServerNow } from '../../stores/server'
import { PinPad } from './pin-pad'
import { pinStrings } from './strings'

interface AskPinProps {
  prompt?: string
  detail?: string
  /** Makes the call that takes the PIN. Whatever it rejects with is shown under the dots. */
  onPin(pin: string): Promise<unknown>
  /** Runs before the forgotten-PIN screen opens, for a sheet that would cover it. */
  onForgot?(): void
  /** In place of the link to that screen. */
  links?: ReactNode
}

/** Asks for the wallet PIN, and counts a lock down by the server's clock. */
export function AskPin({ prompt, detail, onPin, onForgot, links }: AskPinProps): ReactNode {
  const t = useStrings(pinStrings)
  const standing = useStanding()
  const isOffline = useIsOffline()
  // Not a mutation: those keep their variables, here the PIN, in the query cache.
  const [{ isBusy, error }, setOutcome] = useState<{ isBusy?: boolean; error?: unknown }>({})
  const secondsLocked = (Date.parse(standing.data?.lockedUntil ?? '') - useServerNow(1000)) / 1000
  const isLocked = secondsLocked > 0
  const isCountedDown = isRefusedWith(error, 'pin_locked') && !standing.error

  async function submit(pin: string): Promise<void> {
    setOutcome({ isBusy: true })
    try {
      await onPin(pin)
      setOutcome({})
    } catch (failure) {
      haptic('error')
      if (isRefusedWith(failure, 'pin_locked')) await standing.refresh()
      setOutcome({ error: failure })
    }
  }

  return (
    <PinPad
      prompt={prompt ?? t('enter')}
      detail={detail}
      error={error && !isCountedDown ? messageOf(error) : null}
      isBusy={isBusy}
      isDisabled={isLocked || isOffline}
      onComplete={submit}
    >
      {isLocked && (
        <Notice
          icon={Lock}
          tone='danger'
          text={t('locked', { time: formatDuration(secondsLocked) })}
        />
      )}
      {links ?? (
        <Button
          label={t('forgot')}
          kind='link'
          isSmall
          isDisabled={isBusy}
          onPress={() => {
            onForgot?.()
            go('ForgotPin')
          }}
        />
      )}
    </PinPad>
  )
}
