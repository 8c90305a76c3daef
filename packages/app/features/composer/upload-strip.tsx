import {
  Button,
  Column,
  confirm,
  IconButton,
  IconDisc,
  ListRow,
  Meta,
  ProgressBar,
  Row,
} from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Trash from 'lucide-react-native/icons/trash'
import Type from 'lucide-react-native/icons/type'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { commonStrings } from '../../i18n/common'
import { translate, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { dropFiles, isBlank } from './draft'
import { addSlides, currentDraft, replaceDraft } from './drafts'
import { Thumbnail } from './local-preview'
import { findOutgoing, type Halt, type Outgoing, useFileProgress, useOutbox } from './outbox'
import { holdWhile, retry, stop, withdraw } from './sending'
import { toSlides } from './slides'
import { composerStrings } from './strings'

async function discard({ clientId, isInDoubt }: Outgoing): Promise<void> {
  const action = translate(composerStrings, 'discard')
  const body = translate(composerStrings, isInDoubt ? 'discardInDoubt' : 'discardBody')
  if (await confirm({ title: action, body, action, isDestructive: true })) {
    dropFiles(withdraw(clientId)?.items ?? [])
  }
}

async function edit({ clientId, halt, isInDoubt, ...draft }: Outgoing): Promise<void> {
  const action = translate(composerStrings, 'replaceDraft')
  const body = translate(composerStrings, 'replaceDraftBody')
  const question = { title: action, body, action, isDestructive: true }
  const { kind } = draft
  if (kind === 'post' && !isBlank(currentDraft()) && !(await confirm(question))) return
  if (!findOutgoing(clientId)) return
  if (kind === 'post') replaceDraft(draft)
  else addSlides(toSlides(draft))
  withdraw(clientId)
  go('Composer', { kind })
}

function Lead({ items: [first] }: Pick<Outgoing, 'items'>): ReactNode {
  return first ? <Thumbnail item={first} size={44} /> : <IconDisc of={Type} tone='muted' />
}

function Sending({ outgoing }: { outgoing: Outgoing }): ReactNode {
  const t = useStrings(composerStrings)
  const { clientId, kind, items, isInDoubt } = outgoing
  const fraction = useFileProgress((file) => (file.clientId === clientId ? file.fraction : 0))
  const sent = items.filter(({ key }) => key).length
  const title = t(`${kind}Sending`)
  return (
    <Column paddingBottom={8}>
      <ListRow
        title={title}
        leading={<Lead items={items} />}
        detail={items.length > 1 ? t('filesSent', { sent, total: items.length }) : undefined}
        action={
          !isInDoubt && (
            <IconButton icon={X} tone='muted' label={t('stop')} onPress={() => stop(clientId)} />
          )
        }
      />
      <ProgressBar label={title} value={items.length > 0 ? (sent + fraction) / items.length : 0} />
    </Column>
  )
}

function Halted({ outgoing, halt }: { outgoing: Outgoing; halt: Halt }): ReactNode {
  const t = useStrings(composerStrings)
  const common = useStrings(commonStrings)
  const { clientId, kind, items, isInDoubt } = outgoing
  const isWaiting = halt.cause === 'interrupted' && items.length === 0
  return (
    <Column aria-live='polite' paddingBottom={4}>
      <ListRow
        title={isInDoubt ? t('unconfirmed') : t(`${kind}Unsent`)}
        titleLines={2}
        action={
          <IconButton
            icon={Trash}
            tone='muted'
            label={t('discard')}
            onPress={() => holdWhile(clientId, () => discard(outgoing))}
          />
        }
        leading={<Lead items={items} />}
        detail={
          <Meta
            icon={CircleAlert}
            tone={halt.cause === 'stopped' ? 'muted' : 'danger'}
            text={halt.cause === 'failed' ? halt.message : t(isWaiting ? 'waiting' : halt.cause)}
            lines={5}
          />
        }
      />
      <Row columnGap={8} flexWrap='wrap'>
        <Button kind='soft' isSmall label={common('retry')} onPress={() => retry(clientId)} />
        {!isInDoubt && (
          <Button
            isSmall
            kind='secondary'
            label={t('edit')}
            onPress={() => holdWhile(clientId, () => edit(outgoing))}
          />
        )}
      </Row>
    </Column>
  )
}

/** The member's posts and stories that are on their way, or waiting for a decision. */
export function UploadStrip(): ReactNode {
  return useOutbox().outgoing.map((outgoing) =>
    outgoing.halt ? (
      <Halted key={outgoing.clientId} outgoing={outgoing} halt={outgoing.halt} />
    ) : (
      <Sending key={outgoing.clientId} outgoing={outgoing} />
    ),
  )
}
