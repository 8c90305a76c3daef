import { type Post, peopleLimits } from '@snp/contract'
import { Button, Chip, Column, ListRow, Meta, Row, SearchField, SheetFrame, Text } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Link from 'lucide-react-native/icons/link'
import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { PersonAvatar } from '../../components/people/person-avatar'
import { NoMatch, useSettledText } from '../../components/people/search'
import { describeNotSent, enqueue, useOutbox } from '../../data/chat-outbox'
import { useConversations } from '../../data/conversations'
import { useMember } from '../../data/members'
import { usePeopleList, usePeopleSearch } from '../../data/people'
import { usePostLoading } from '../../data/posts'
import { defineStrings, useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { linkTo } from '../../navigation/links'
import type { RouteProps } from '../../navigation/routes'
import { shareLink } from '../../services/share'
import { copyLink } from '../../services/share/copy-link'
import { showFailure } from '../../services/toasts'
import { useMemberId } from '../../stores/session'

const strings = defineStrings('share-post', {
  title: { en: 'Share', fr: 'Partager' },
  shareLink: { en: 'Share the link', fr: 'Partager le lien' },
  copyLink: { en: 'Copy the link', fr: 'Copier le lien' },
  friendsOnly: {
    en: 'Only its author’s friends can open it.',
    fr: 'Seuls les amis de son auteur peuvent l’ouvrir.',
  },
  search: { en: 'Name or @handle', fr: 'Nom ou @pseudo' },
  nobody: {
    en: 'Search for a member to send it in a chat.',
    fr: 'Cherchez un membre pour l’envoyer dans une discussion.',
  },
  send: { en: 'Send', fr: 'Envoyer' },
  sendTo: { en: 'Send to {name}', fr: 'Envoyer à {name}' },
  queued: { en: 'Queued', fr: 'En attente' },
  failed: { en: 'Not sent', fr: 'Non envoyé' },
  sent: { en: 'Sent', fr: 'Envoyé' },
})

const maxRows = 20

const states = {
  queued: { icon: Clock, tone: 'muted' },
  failed: { icon: CircleAlert, tone: 'danger' },
  sent: { icon: Check, tone: 'positive' },
} as const

interface RecipientProps {
  id: string
  /** Set once the post has been queued for this member. */
  messageId?: string
  onSend(): void
}

function Recipient({ id, messageId, onSend }: RecipientProps): ReactNode {
  const t = useStrings(strings)
  const person = useMember(id)
  const waiting = useOutbox(({ items }) => items.find((item) => item.id === messageId))
  if (!person) return null
  const state = waiting?.localState ?? 'sent'
  const spokenLabel = t('sendTo', { name: person.displayName })
  return (
    <ListRow
      title={person.displayName}
      detail={
        waiting?.failure ? (
          <Meta text={describeNotSent(waiting.failure)} tone='danger' lines={3} />
        ) : (
          `@${person.handle}`
        )
      }
      leading={<PersonAvatar person={person} />}
      action={
        messageId ? (
          <Meta {...states[state]} text={t(state)} />
        ) : (
          <Button
            label={t('send')}
            spokenLabel={spokenLabel}
            kind='soft'
            isSmall
            onPress={onSend}
          />
        )
      }
    />
  )
}

function Choices({ post }: { post: Post }): ReactNode {
  const t = useStrings(strings)
  const memberId = useMemberId()
  const [typed, setTyped] = useState('')
  const [messageIds, setMessageIds] = useState<Record<string, string | undefined>>({})
  const q = useSettledText(typed)
  const found = usePeopleSearch(q)
  const friends = usePeopleList(memberId, 'friends', '')
  // Sending moves a chat to the top, and rows must stay under the finger.
  const [known] = useState(() => new Set<string>())
  for (const { id } of [...useConversations().items, ...friends.items]) known.add(id)
  const link = linkTo(`posts/${post.id}`)

  function send(id: string): void {
    setMessageIds({ ...messageIds, [id]: enqueue(id, { postId: post.id, postKind: post.kind }) })
  }
  function rowsOf(ids: string[], empty: ReactNode): ReactNode {
    const others = ids.filter((id) => id !== memberId).slice(0, maxRows)
    if (others.length === 0) return empty
    return others.map((id) => (
      <Recipient key={id} id={id} messageId={messageIds[id]} onSend={() => send(id)} />
    ))
  }

  return (
    <Column gap={8}>
      <Row columnGap={8} flexWrap='wrap'>
        <Chip
          icon={Share}
          label={t('shareLink')}
          onPress={() => shareLink(link).catch(showFailure)}
        />
        <Chip icon={Link} label={t('copyLink')} onPress={() => copyLink(link).catch(showFailure)} />
      </Row>
      {post.audience === 'friends' && <Meta icon={Lock} text={t('friendsOnly')} lines={2} />}
      <SearchField
        label={t('search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={peopleLimits.searchLength}
      />
      <Column>
        {q ? (
          <Loaded of={found}>
            {(items) =>
              rowsOf(
                items.map(({ id }) => id),
                <NoMatch text={q} />,
              )
            }
          </Loaded>
        ) : (
          rowsOf([...known], <Text tone='muted'>{t('nobody')}</Text>)
        )}
      </Column>
    </Column>
  )
}

export function SharePostSheet({ route }: RouteProps<'SharePost'>): ReactNode {
  const t = useStrings(strings)
  return (
    <SheetFrame label={t('title')} isTall onClose={goBack}>
      <Loaded of={usePostLoading(route.params.id)}>{(post) => <Choices post={post} />}</Loaded>
    </SheetFrame>
  )
}
