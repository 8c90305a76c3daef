import { mediaLimits } from '@snp/contract'
import { Chip, ChipStrip, Column, Icon, IconButton, Row, Text, Touch } from '@snp/ui'
import Captions from 'lucide-react-native/icons/captions'
import Check from 'lucide-react-native/icons/check'
import MoveLeft from 'lucide-react-native/icons/move-left'
import MoveRight from 'lucide-react-native/icons/move-right'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { formatDuration } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { DescriptionSheet } from './description-sheet'
import { type DraftItem, moveItem, removeItem } from './draft'
import { Preview, Thumbnail } from './local-preview'
import { offerMorePhotos } from './sources'
import { composerStrings } from './strings'

const thumbnailSize = 54

interface MediaEditorProps {
  items: DraftItem[]
  isPreparing: boolean
}

interface PhotoStripProps extends MediaEditorProps {
  selected: DraftItem
  onSelect(fileId: string): void
}

function PhotoStrip({ items, isPreparing, selected, onSelect }: PhotoStripProps): ReactNode {
  const t = useStrings(composerStrings)
  return (
    <ChipStrip>
      {items.length < mediaLimits.photosPerPost && (
        <Touch aria-label={t('addPhotos')} disabled={isPreparing} onPress={offerMorePhotos}>
          <Column
            width={thumbnailSize}
            height={thumbnailSize}
            alignItems='center'
            justifyContent='center'
            borderRadius={10}
            backgroundColor='$control'
          >
            <Icon of={Plus} tone='accent' />
          </Column>
        </Touch>
      )}
      {items.map((item, index) => (
        <Touch
          key={item.fileId}
          role='radio'
          aria-checked={item === selected}
          aria-label={t('photoOf', { position: index + 1, total: items.length })}
          onPress={() => onSelect(item.fileId)}
        >
          <Column
            padding={2}
            borderRadius={14}
            borderWidth={2}
            borderColor={item === selected ? '$accent' : 'transparent'}
          >
            <Thumbnail item={item} size={thumbnailSize} />
          </Column>
        </Touch>
      ))}
    </ChipStrip>
  )
}

/** One item large, with what can be done to it, over a strip of them all. */
export function MediaEditor({ items, isPreparing }: MediaEditorProps): ReactNode {
  const t = useStrings(composerStrings)
  const { height } = useWindowDimensions()
  const [selectedId, setSelectedId] = useState('')
  const [isDescribing, setIsDescribing] = useState(false)
  const index = Math.max(
    0,
    items.findIndex(({ fileId }) => fileId === selectedId),
  )
  const item = items[index]
  if (!item) return null

  const moveTo = (place: number) => (): void => {
    setSelectedId(item.fileId)
    moveItem(item, place)
  }

  return (
    <Column gap={4}>
      <Preview item={item} height={Math.round(height * 0.3)} />
      <Row marginRight={-10}>
        <Chip
          label={t('describe')}
          icon={item.altText ? Check : Captions}
          isSelected={item.altText !== ''}
          onPress={() => setIsDescribing(true)}
        />
        <Row flex={1} justifyContent='flex-end'>
          {item.durationSec !== null && (
            <Text kind='caption' tone='muted'>
              {formatDuration(item.durationSec)}
            </Text>
          )}
          {items.length > 1 && (
            <>
              <IconButton
                icon={MoveLeft}
                label={t('moveEarlier')}
                isDisabled={index === 0}
                onPress={moveTo(index - 1)}
              />
              <Text kind='caption' tone='muted' aria-live='polite'>
                {`${index + 1}/${items.length}`}
              </Text>
              <IconButton
                icon={MoveRight}
                label={t('moveLater')}
                isDisabled={index === items.length - 1}
                onPress={moveTo(index + 1)}
              />
            </>
          )}
          <IconButton
            icon={Trash}
            label={t('remove')}
            onPress={() => {
              setSelectedId((items[index + 1] ?? items[index - 1])?.fileId ?? '')
              removeItem(item)
            }}
          />
        </Row>
      </Row>
      {item.type === 'image' && (
        <PhotoStrip
          items={items}
          isPreparing={isPreparing}
          selected={item}
          onSelect={setSelectedId}
        />
      )}
      {isDescribing && <DescriptionSheet item={item} onClose={() => setIsDescribing(false)} />}
    </Column>
  )
}
