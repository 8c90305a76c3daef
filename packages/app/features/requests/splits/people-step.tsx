import { maxSplitPayers } from '@snp/contract'
import { Button, Column, Icon, Meta, Row, Text, Touch } from '@snp/ui'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { Page } from '../../../components/page'
import { PayeeRow } from '../../../components/payment/payee-row'
import { useName } from '../../../data/members'
import { commonStrings } from '../../../i18n/common'
import { useStrings } from '../../../i18n/strings'
import { PayerPicker } from '../payer-picker'
import { splitStrings } from './strings'

interface Choice {
  chosenIds: string[]
  onChange(ids: string[]): void
}

/** Uses `useName`, so that a chosen member who has since blocked or left can still be unticked. */
function PayerCheckbox({ id, chosenIds, onChange }: Choice & { id: string }): ReactNode {
  const person = useName(id)
  const isChosen = chosenIds.includes(id)
  if (!person) return null
  return (
    <Touch
      role='checkbox'
      aria-checked={isChosen}
      disabled={!isChosen && chosenIds.length >= maxSplitPayers}
      onPress={() =>
        onChange(isChosen ? chosenIds.filter((each) => each !== id) : [...chosenIds, id])
      }
    >
      <Row gap={8}>
        <Column flex={1}>
          <PayeeRow payee={person} />
        </Column>
        <Icon of={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} size={24} />
      </Row>
    </Touch>
  )
}

interface PeopleStepProps extends Choice {
  amount: number
  onBack(): void
  onContinue(): void
}

export function PeopleStep({ amount, onBack, onContinue, ...choice }: PeopleStepProps): ReactNode {
  const t = useStrings(splitStrings)
  const common = useStrings(commonStrings)
  const count = choice.chosenIds.length
  return (
    <Page
      title={t('new')}
      isMoney
      onBack={onBack}
      footer={
        <>
          {count >= maxSplitPayers && <Meta text={t('atMost', { count })} />}
          <Button
            label={count > 0 ? t('chosen', { count }) : common('continue')}
            isDisabled={count === 0}
            onPress={onContinue}
          />
        </>
      }
    >
      <Text kind='heading'>{t('who', { amount })}</Text>
      <Column gap={2}>
        <PayerPicker
          chosenIds={choice.chosenIds}
          renderRow={(id) => <PayerCheckbox id={id} {...choice} />}
        />
      </Column>
    </Page>
  )
}
