import { audienceSchema, postKindSchema, postLimits } from '@snp/contract'
import {
  Button,
  ChipChoice,
  Column,
  confirm,
  ErrorText,
  Field,
  IconButton,
  Meta,
  ProgressBar,
  Row,
  SectionLabel,
} from '@snp/ui'
import Clock from 'lucide-react-native/icons/clock'
import Eraser from 'lucide-react-native/icons/eraser'
import Globe from 'lucide-react-native/icons/globe'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useLayoutEffect } from 'react'
import { PreparingVideo } from '../../components/media-preparing'
import { Page } from '../../components/page'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { navigationStrings } from '../../navigation/strings'
import { useAdding } from './add-media'
import { changeDraft, currentDraft, discardDraft, isBlank, isReadyToShare, useDraft } from './draft'
import { limitedText } from './limited-text'
import { MediaEditor } from './media-editor'
import { maxOutgoing, useOutbox } from './outbox'
import { shareDraft } from './sending'
import { Sources } from './sources'
import { composerStrings } from './strings'

const audienceIcons = { everyone: Globe, friends: Users }

function share(): void {
  // A second tap finds the draft already gone.
  if (isBlank(currentDraft())) return
  shareDraft()
  goToTab('Feed')
}

export function ComposerScreen({ route }: RouteProps<'Composer'>): ReactNode {
  const t = useStrings(composerStrings)
  const kindName = useStrings(navigationStrings)
  const { draft } = useDraft()
  const { preparing, problem } = useAdding()
  const isOutboxFull = useOutbox(({ outgoing }) => outgoing.length >= maxOutgoing)
  const askedKind = postKindSchema.catch('post').parse(route.params?.kind)

  useLayoutEffect(() => {
    changeDraft({ kind: askedKind })
    useAdding.setState({ problem: null })
  }, [askedKind])

  async function askToDiscard(): Promise<void> {
    const question = { title: t('discardDraft'), body: t('discardBody'), action: t('discard') }
    if (await confirm({ ...question, isDestructive: true })) discardDraft()
  }

  return (
    <Page
      isModal
      title={t(`${draft.kind}Title`)}
      subtitle={isBlank(draft) ? undefined : t('draftSaved')}
      right={
        !isBlank(draft) && (
          <IconButton
            icon={Eraser}
            label={t('discardDraft')}
            isDisabled={preparing !== null}
            onPress={askToDiscard}
          />
        )
      }
      footer={
        <>
          <ErrorText isCentred>
            {isOutboxFull ? t('outboxFull', { max: maxOutgoing }) : problem}
          </ErrorText>
          {preparing && (
            <PreparingVideo>
              <Meta text={t('preparing', preparing)} />
              <ProgressBar
                label={t('preparing', preparing)}
                value={(preparing.position - 1) / preparing.total}
              />
            </PreparingVideo>
          )}
          <Button
            label={t('share')}
            isDisabled={!isReadyToShare(draft) || preparing !== null || isOutboxFull}
            onPress={share}
          />
        </>
      }
    >
      <Row columnGap={8} flexWrap='wrap' marginVertical={-6}>
        <ChipChoice
          label={t('kind')}
          options={postKindSchema.options.map((value) => ({ value, label: kindName(value) }))}
          chosen={draft.kind}
          onChoose={(kind) => changeDraft({ kind })}
        />
        {draft.kind === 'story' && <Meta icon={Clock} text={t('storyHint')} />}
      </Row>
      {draft.items.length > 0 ? (
        <MediaEditor items={draft.items} isPreparing={preparing !== null} />
      ) : (
        <Sources isDisabled={preparing !== null} />
      )}
      <Field
        {...limitedText(draft.caption, postLimits.caption)}
        label={t('caption')}
        placeholder={t('captionPrompt')}
        onChangeText={(caption) => changeDraft({ caption })}
        multiline
      />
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
