import type { Story } from '@snp/contract'
import { Button, IconButton, Row, Text, Touch } from '@snp/ui'
import Banknote from 'lucide-react-native/icons/banknote'
import Eye from 'lucide-react-native/icons/eye'
import Heart from 'lucide-react-native/icons/heart'
import { type ReactNode, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PaidSoFar } from '../../components/posts/paid-so-far'
import { PriceAction, payFor } from '../../components/posts/price'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { answer, heart } from './answers'
import { storyStrings } from './strings'

/** The canvas ends above it, so that it covers nothing that the author placed. */
export const footerHeight = 60

function Answering({ story, onReply }: { story: Story; onReply(): void }): ReactNode {
  const t = useStrings(storyStrings)
  const [isLoved, setIsLoved] = useState(false)
  return (
    <>
      <Touch style={{ flex: 1 }} onPress={onReply}>
        <Row
          height={44}
          paddingHorizontal={16}
          borderRadius={22}
          borderWidth={1}
          borderColor='$outline'
        >
          <Text numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t('reply')}
          </Text>
        </Row>
      </Touch>
      <IconButton
        icon={Heart}
        tone={isLoved ? 'danger' : 'color'}
        label={t('reactWith', { emoji: heart })}
        onPress={() => isLoved || setIsLoved(answer(story, heart))}
      />
    </>
  )
}

export function StoryFooter({ story, onReply }: { story: Story; onReply(): void }): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const { id, price, viewCount } = story
  const isOwn = story.relation === 'self'
  const action = price !== null && <PriceAction post={story} price={price} />
  return (
    <Row
      position='absolute'
      left={12}
      right={12}
      bottom={useSafeAreaInsets().bottom}
      height={footerHeight}
      gap={4}
      justifyContent='space-between'
    >
      {isOwn ? (
        <Button
          kind='secondary'
          isSmall
          icon={Eye}
          label={t('viewCount', { count: viewCount ?? 0 })}
          onPress={() => go('StoryViewers', { id })}
        />
      ) : (
        <Answering story={story} onReply={onReply} />
      )}
      {/* A small phone has no room for both, and the total leads to a screen that has the action. */}
      {isOwn ? <PaidSoFar postId={id} untilPaid={action} /> : action}
      {price === null && !isOwn && (
        <IconButton icon={Banknote} label={common('sendMoney')} onPress={() => payFor(story)} />
      )}
    </Row>
  )
}
