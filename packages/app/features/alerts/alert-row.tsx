import { isAlwaysOn, moodOfAlert, type Person } from '@snp/contract'
import { Column, type Glyph, IconDisc, Meta, Row, Text, Touch } from '@snp/ui'
import Bell from 'lucide-react-native/icons/bell'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Shield from 'lucide-react-native/icons/shield'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { MediaImage } from '../../components/media-image'
import { FollowButton } from '../../components/people/follow-button'
import { PersonAvatar } from '../../components/people/person-avatar'
import { RequestAnswer } from '../../components/people/request-answer'
import type { AlertEntry } from '../../data/alerts'
import { useWatch } from '../../data/core/watch'
import { useName } from '../../data/members'
import { useRelation } from '../../data/relations'
import { formatAge } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import { textOfAlert } from './describe'
import { openAlert } from './open'
import { alertStrings } from './strings'

const icons: Record<string, Glyph | undefined> = {
  txn: Wallet,
  follow: UserPlus,
  like: Heart,
  comment: MessageSquare,
  message: MessageCircle,
  security: Shield,
}

/** What can be done from the row itself: answer a request, or follow back. */
function FollowAction({ actor }: { actor: Person }): ReactNode {
  const { asksYou } = useRelation(actor.id)
  const isTight = useWindowDimensions().width < 340
  return asksYou ? (
    <RequestAnswer person={actor} />
  ) : (
    <FollowButton person={actor} shape={isTight ? 'icon' : undefined} />
  )
}

/** Money has a wallet where others have a face, so that it stands out from a run of likes. */
function Leading({ alert, actor }: { alert: AlertEntry; actor: Person | null }): ReactNode {
  if (alert.kind === 'txn')
    return (
      <IconDisc of={Wallet} tone={moodOfAlert(alert.event) === 'done' ? 'positive' : 'accent'} />
    )
  return actor ? <PersonAvatar person={actor} /> : <IconDisc of={icons[alert.kind] ?? Bell} />
}

export function AlertRow({ alert }: { alert: AlertEntry }): ReactNode {
  const t = useStrings(alertStrings)
  const actor = useName(alert.actorId)
  useWatch(alert.path.startsWith('posts/') ? alert.refId : null)
  const body = textOfAlert({ ...alert, actor }, useLanguage())
  const { kind, event, picture, read } = alert
  const age = formatAge(alert.createdAt)
  // A caption stands in for a post that has no picture. A comment's words always show.
  const excerpt = kind === 'like' && picture ? '' : alert.excerpt
  const hasAction = event === 'follow.started' || event === 'follow.requested'
  return (
    <Row gap={8}>
      <Touch
        aria-label={[body, excerpt, age, !read && t('unread')].filter(Boolean).join(', ')}
        style={{ flex: 1 }}
        onPress={() => openAlert(alert)}
      >
        <Row gap={12} paddingVertical={9}>
          <Leading alert={alert} actor={actor} />
          <Column flex={1} gap={1}>
            <Text
              kind={isAlwaysOn(kind) ? 'captionStrong' : 'caption'}
              fontSize={15}
              lineHeight={20}
            >
              {body}
            </Text>
            {excerpt ? <Meta lines={2} text={t('quote', { excerpt })} /> : null}
            <Row gap={6}>
              <Meta icon={icons[kind] ?? Bell} text={age} tone={read ? 'muted' : 'accent'} />
              {!read && <Column width={8} height={8} borderRadius={4} backgroundColor='$accent' />}
            </Row>
          </Column>
          {picture && <MediaImage media={picture} width={48} height={48} radius={8} />}
        </Row>
      </Touch>
      {hasAction && actor && <FollowAction actor={actor} />}
    </Row>
  )
}
