import { Column, type Glyph, IconDisc, Meta, Row, Text, Touch } from '@snp/ui'
import Bell from 'lucide-react-native/icons/bell'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Shield from 'lucide-react-native/icons/shield'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import type { AlertEntry } from '../../data/alerts'
import { useWatch } from '../../data/core/watch'
import { useName } from '../../data/members'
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

export function AlertRow({ alert }: { alert: AlertEntry }): ReactNode {
  const t = useStrings(alertStrings)
  const actor = useName(alert.actorId)
  useWatch(alert.path.startsWith('posts/') ? alert.refId : null)
  const body = textOfAlert({ ...alert, actor }, useLanguage())
  const icon = icons[alert.kind] ?? Bell
  const age = formatAge(alert.createdAt)
  return (
    <Touch
      aria-label={[body, age, ...(alert.read ? [] : [t('unread')])].join(', ')}
      onPress={() => openAlert(alert)}
    >
      <Row gap={12} paddingVertical={9}>
        {actor ? <PersonAvatar person={actor} /> : <IconDisc of={icon} />}
        <Column flex={1} gap={1}>
          <Text kind={alert.read ? 'caption' : 'captionStrong'} fontSize={15} lineHeight={20}>
            {body}
          </Text>
          <Meta icon={icon} text={age} />
        </Column>
        {!alert.read && (
          <Column width={10} height={10} borderRadius={5} backgroundColor='$accent' />
        )}
      </Row>
    </Touch>
  )
}
