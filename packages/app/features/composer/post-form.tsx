import { audienceSchema, postLimits } from '@snp/contract'
import {
  Button,
  Chip,
  ChipChoice,
  Column,
  confirm,
  Field,
  IconButton,
  Row,
  SectionLabel,
} from '@snp/ui'
import Eraser from 'lucide-react-native/icons/eraser'
import Tag from 'lucide-react-native/icons/tag'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { useMentionChoices } from '../../components/posts/mention-choices'
import { PriceField } from '../../components/posts/price'
import { postStrings } from '../../components/posts/strings'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { useHindrance } from './adding-status'
import { audienceIcons } from './audience'
import { emptyDraft, isBlank, isReadyToShare } from './draft'
import { changeDraft, currentDraft, replaceDraft, useDrafts } from './drafts'
import { limitedText } from './limited-text'
import { MediaEditor } from './media-editor'
import { share } from './sending'
import { Sources } from './sources'
import { composerStrings } from './strings'

function sharePost(): void {
  // A second tap finds the draft already gone.
  if (isBlank(currentDraft())) return
  share([currentDraft()])
  useDrafts.setState({ draft: emptyDraft })
  goToTab('Feed')
}

export function PostForm(): ReactNode {
  const t = useStrings(composerStrings)
  const posts = useStrings(postStrings)
  const draft = useDrafts((drafts) => drafts.draft)
  const { isPreparing, isOutboxFull, status } = useHindrance(1)
  const write = (caption: string): void => changeDraft({ caption })
  const { ref, choices } = useMentionChoices(draft.caption, write)

  async function askToDiscard(): Promise<void> {
    const question = { title: t('discardDraft'), body: t('discardBody'), action: t('discard') }
    if (await confirm({ ...question, isDestructive: true })) replaceDraft(emptyDraft)
  }

  return (
    <Page
      isModal
      title={t('postTitle')}
      subtitle={isBlank(draft) ? undefined : t('draftSaved')}
      right={
        !isBlank(draft) && (
          <IconButton
            icon={Eraser}
            label={t('discardDraft')}
            isDisabled={isPreparing}
            onPress={askToDiscard}
          />
        )
      }
      footer={
        <>
          {choices}
          {status}
          <Button
            label={t('share')}
            isDisabled={!isReadyToShare(draft) || isPreparing || isOutboxFull}
            onPress={sharePost}
          />
        </>
      }
    >
      {draft.items.length > 0 ? (
        <MediaEditor items={draft.items} isPreparing={isPreparing} />
      ) : (
        <Sources isDisabled={isPreparing} />
      )}
      <Field
        {...limitedText(draft.caption, postLimits.caption)}
        ref={ref}
        label={t('caption')}
        placeholder={t('captionPrompt')}
        onChangeText={write}
        multiline
        isLarge
      />
      {draft.price === undefined ? (
        <Row marginVertical={-8}>
          <Chip icon={Tag} label={posts('addPrice')} onPress={() => changeDraft({ price: '' })} />
        </Row>
      ) : (
        <PriceField text={draft.price} onChange={(price) => changeDraft({ price })} />
      )}
      <Column marginTop={-8}>
        <SectionLabel label={t('audience')} />
        <ChipChoice
          label={t('audience')}
          options={audienceSchema.options.map((value) => ({
            value,
            label: t(value),
            icon: audienceIcons[value],
          }))}
          chosen={draft.audience}
          onChoose={(audience) => changeDraft({ audience })}
        />
      </Column>
    </Page>
  )
}
