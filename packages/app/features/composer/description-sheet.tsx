import { mediaLimits } from '@snp/contract'
import { Button, Column, Field, Sheet } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import type { DraftItem } from './draft'
import { changeItem } from './drafts'
import { limitedText } from './limited-text'
import { composerStrings } from './strings'

interface DescriptionProps {
  item: DraftItem
  onClose(): void
}

/** Saves each valid change, so that closing the sheet in any way loses nothing. */
function DescriptionForm({ item, onClose }: DescriptionProps): ReactNode {
  const t = useStrings(composerStrings)
  const common = useStrings(commonStrings)
  const [text, setText] = useState(item.altText)
  const field = limitedText(text, mediaLimits.altText)

  function change(altText: string): void {
    setText(altText)
    if (limitedText(altText, mediaLimits.altText).error) return
    changeItem(item.fileId, { altText })
  }

  return (
    <Column gap={12}>
      <Field
        {...field}
        label={t('description')}
        hint={t('descriptionHint')}
        onChangeText={change}
        multiline
      />
      <Button label={common('done')} isDisabled={Boolean(field.error)} onPress={onClose} />
    </Column>
  )
}

export function DescriptionSheet(props: DescriptionProps): ReactNode {
  const t = useStrings(composerStrings)
  return (
    <Sheet label={t('describe')} onClose={props.onClose}>
      <DescriptionForm {...props} />
    </Sheet>
  )
}
