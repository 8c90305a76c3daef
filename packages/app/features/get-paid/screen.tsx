import { useIsFocused } from '@react-navigation/native'
import { Chip, Column, IconButton, Row, Sheet, Text } from '@snp/ui'
import Pencil from 'lucide-react-native/icons/pencil'
import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { type CodeTerms, payLinkOf } from '../../components/payment/pay-link'
import { TransactionRow } from '../../components/transaction/row'
import { Takings } from '../../components/transaction/takings'
import { useHistory } from '../../data/history'
import { useMe } from '../../data/me'
import { momentsOf, usePhoneToday } from '../../i18n/days'
import { useStrings } from '../../i18n/strings'
import { useScreenOn } from '../../services/av/screen'
import { shareLink } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { PayCode } from './pay-code'
import { Poster } from './poster'
import { getPaidStrings } from './strings'
import { TermsForm } from './terms-form'
import { useChime } from './use-chime'

/** A stall's screen: the code to scan, and under it what has come in today. */
export function GetPaidScreen(): ReactNode {
  const t = useStrings(getPaidStrings)
  const me = useMe()
  const [terms, setTerms] = useState<CodeTerms>({ amount: null, label: '' })
  const [sheet, setSheet] = useState<'terms' | 'poster' | null>(null)
  const today = usePhoneToday()
  const search = { type: 'receipt', from: momentsOf({ from: today }).from } as const
  const arrivals = useHistory(search, { isAwaited: true })
  useChime(arrivals)
  useScreenOn(useIsFocused())

  function changeTerms(changed: CodeTerms): void {
    setTerms(changed)
    setSheet(null)
  }

  return (
    <Page
      title={t('title')}
      isMoney
      layout='list'
      right={
        <IconButton
          label={t('share')}
          icon={Share}
          onPress={() => shareLink(payLinkOf(me.id, terms)).catch(showFailure)}
        />
      }
    >
      <PagedList
        list={arrivals}
        renderItem={({ item }) => <TransactionRow id={item.id} isLarge />}
        empty={<Text tone='muted'>{t('help')}</Text>}
        ListHeaderComponent={
          <Column gap={4}>
            <PayCode terms={terms} />
            <Row justifyContent='center' flexWrap='wrap' columnGap={8}>
              <Chip icon={Pencil} label={t('terms')} onPress={() => setSheet('terms')} />
              <Chip icon={Printer} label={t('poster')} onPress={() => setSheet('poster')} />
            </Row>
            <Takings label={t('today')} search={search} />
          </Column>
        }
      />
      {sheet && (
        <Sheet label={t(sheet)} isSticky={sheet === 'terms'} onClose={() => setSheet(null)}>
          {sheet === 'terms' ? (
            <TermsForm terms={terms} onDone={changeTerms} />
          ) : (
            <Poster terms={terms} />
          )}
        </Sheet>
      )}
    </Page>
  )
}
