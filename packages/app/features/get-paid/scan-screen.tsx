import { Field, haptic } from '@snp/ui'
import { type ReactNode, useRef, useState } from 'react'
import { Page } from '../../components/page'
import { useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import { pathOfLink } from '../../navigation/links'
import { Scanner } from './scanner'
import { getPaidStrings } from './strings'

/** The recipient and amount in a pay link of this server, even inside a pasted message. */
function readPayLink(text: string): { to: string; amount?: string } | null {
  const path = text
    .split(/\s+/)
    .map(pathOfLink)
    .find((each) => each?.startsWith('send?'))
  const { to, amount } = Object.fromEntries(new URLSearchParams(path?.slice('send?'.length)))
  return to ? { to, amount } : null
}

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
