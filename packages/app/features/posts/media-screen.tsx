import type { Post } from '@snp/contract'
import { Column, IconButton, Row, Spinner, Stage, useAppWidth } from '@snp/ui'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsInView } from '../../components/in-view'
import { Loaded } from '../../components/loaded'
import { MediaVideo } from '../../components/media-video'
import { Pager } from '../../components/posts/pager'
import { ZoomablePhoto } from '../../components/zoomable-photo'
import { usePostLoading } from '../../data/posts'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'

function WholeMedia({
  post,
  index,
  height,
}: {
  post: Post
  index: number
  height: number
}): ReactNode {
  const frame = { width: useAppWidth(), height }
  const isOnScreen = useIsInView()
  const [zoomedKey, setZoomedKey] = useState<string | null>(null)
  const [first] = post.media
  if (first?.type === 'video') {
    return <MediaVideo media={first} {...frame} fit='contain' isPlaying={isOnScreen} hasControls />
  }
  return (
    <Pager
      photos={post.media}
      {...frame}
      firstIndex={post.media[index] ? index : 0}
      isLocked={zoomedKey !== null}
    >
      {(photo) => (
        <ZoomablePhoto
          photo={photo}
          {...frame}
          isZoomed={zoomedKey === photo.key}
          onZoom={(isIn) => setZoomedKey(isIn ? photo.key : null)}
        />
      )}
    </Pager>
  )
}

export function PostMediaScreen({ route: { params } }: RouteProps<'PostMedia'>): ReactNode {
  const t = useStrings(commonStrings)
  const safe = useSafeAreaInsets()
  const height = useWindowDimensions().height - safe.top - safe.bottom
  return (
    <Stage>
      <Column
        marginTop={safe.top}
        marginBottom={safe.bottom}
        height={height}
        justifyContent='center'
      >
        <Loaded of={usePostLoading(params.id)} skeleton={<Spinner />}>
          {(post) => <WholeMedia post={post} index={Number(params.index)} height={height} />}
        </Loaded>
        <Row position='absolute' top={4} left={8} borderRadius={22} backgroundColor='$glass'>
          <IconButton icon={X} label={t('close')} onPress={goBack} />
        </Row>
      </Column>
    </Stage>
  )
}
