import { pinLength } from '@snp/contract'
import { Column, ErrorText, holdStill, Keypad, Row, Spinner, Text } from '@snp/ui'
import { type ReactNode, useRef, useState } from 'react'
import { useStrings } from '../../i18n/strings'
import { pinStrings } from './strings'
import { useTypedDigits } from './typed-digits'
import { useUnrecorded } from './unrecorded'

/** A toast that moved the page between two digits would lose one of them. */
const betweenDigitsMs = 3_000

export interface PinPadProps {
  prompt: string
  /** What the PIN will approve. */
  detail?: string
  /** Called at the fourth digit. The pad forgets the PIN at once. */
  onComplete(pin: string): void
  error?: string | null
  isBusy?: boolean
  isDisabled?: boolean
  /** Shown between the dots and the keys. */
  children?: ReactNode
}

export function PinPad({
  prompt,
  detail,
  onComplete,
  error,
  isBusy,
  isDisabled,
  children,
}: PinPadProps): ReactNode {
  const t = useStrings(pinStrings)
  // In a ref, so that two taps within one frame on a slow phone both count.
  const typed = useRef('')
  const [count, setCount] = useState(0)
  const isBlocked = isBusy || isDisabled

  function update(pin: string): void {
    if (isBlocked) return
    typed.current = pin.length === pinLength ? '' : pin
    setCount(typed.current.length)
    holdStill(typed.current ? betweenDigitsMs : 0)
    if (pin.length === pinLength) onComplete(pin)
  }
  const add = (digit: string): void => update(typed.current + digit)
  const erase = (): void => update(typed.current.slice(0, -1))
  useTypedDigits(add, erase)
  useUnrecorded()

  return (
    <Column flexGrow={1} gap={8}>
      <Column flexGrow={1} alignItems='center' justifyContent='center' gap={14} paddingVertical={8}>
        <Text kind='heading' textAlign='center'>
          {prompt}
        </Text>
        {detail && (
          <Text tone='muted' textAlign='center'>
            {detail}
          </Text>
        )}
        <Row height={24}>
          {isBusy ? (
            <Spinner tone='accent' />
          ) : (
            <Row role='img' accessible aria-label={t('progress', { count })} gap={18}>
              {[...Array(pinLength).keys()].map((position) => (
                <Column
                  key={position}
                  width={16}
                  height={16}
                  borderRadius={8}
                  borderWidth={2}
                  borderColor={position < count ? '$accent' : '$muted'}
                  backgroundColor={position < count ? '$accent' : 'transparent'}
                />
              ))}
            </Row>
          )}
        </Row>
        <Column minHeight={19}>
          <ErrorText isCentred>{error}</ErrorText>
        </Column>
      </Column>
      {children}
      <Keypad onDigits={add} onErase={erase} isDisabled={isBlocked} />
    </Column>
  )
}
