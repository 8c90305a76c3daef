import { Field, haptic } from '@snp/ui'
import { type ReactNode, useRef, useState } from 'react'
import { Page } from '../../components/page'
import { readPayLink } from '../../components/payment/pay-link'
import { useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import { Scanner } from './scanner'
import { getPaidStrings } from './strings'

export function ScanScreen(): ReactNode {
  const t = useStrings(getPaidStrings)
  const [isForeign, setIsForeign] = useState(false)
  // The camera reports the same code many times a second.
  const hasOpened = useRef(false)

  function open(text: string): void {
    const payment = readPayLink(text)
    setIsForeign(!payment && text !== '')
    if (!payment || hasOpened.current) return
    hasOpened.current = true
    haptic('success')
    goInstead('Send', payment)
  }

  return (
    <Page title={t('scanTitle')} isMoney>
      <Scanner onScan={open} />
      <Field
        label={t('link')}
        hint={t('linkHelp')}
        error={isForeign ? t('notOurs') : null}
        autoCapitalize='none'
        autoCorrect={false}
        keyboardType='url'
        onChangeText={open}
      />
    </Page>
  )
}
