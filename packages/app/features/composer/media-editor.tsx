import { mediaLimits } from '@snp/contract'
import { Chip, ChipStrip, Column, Icon, IconButton, MediaTag, Row, Text, Touch } from '@snp/ui'
import Captions from 'lucide-react-native/icons/captions'
import Check from 'lucide-react-native/icons/check'
import CropIcon from 'lucide-react-native/icons/crop'
import MoveLeft from 'lucide-react-native/icons/move-left'
import MoveRight from 'lucide-react-native/icons/move-right'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { formatDuration } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { CropEditor, canCrop } from './crop-editor'
import { DescriptionSheet } from './description-sheet'
import type { DraftItem } from './draft'
import { moveItem, removeItem } from './drafts'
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
  onSelect(index: number): void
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
          onPress={() => onSelect(index)}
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
  const [place, setPlace] = useState(0)
  const [isCropping, setIsCropping] = useState(false)
  const [isDescribing, setIsDescribing] = useState(false)
  const index = Math.min(place, items.length - 1)
  const item = items[index]
  if (!item) return null

  const moveTo = (target: number) => (): void => {
    setPlace(target)
    moveItem(item, target)
  }

  return (
    <Column gap={4}>
      <Column>
        <Preview item={item} height={Math.round(height * 0.3)} />
        {canCrop(item) && (
          <Touch
            aria-label={t('crop')}
            style={{ position: 'absolute', right: 8, bottom: 0 }}
            onPress={() => setIsCropping(true)}
          >
            <MediaTag icon={CropIcon}>{t('crop')}</MediaTag>
          </Touch>
        )}
      </Column>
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
          <IconButton icon={Trash} label={t('remove')} onPress={() => removeItem(item)} />
        </Row>
      </Row>
      {item.type === 'image' && (
        <PhotoStrip items={items} isPreparing={isPreparing} selected={item} onSelect={setPlace} />
      )}
      {isCropping && <CropEditor item={item} onClose={() => setIsCropping(false)} />}
      {isDescribing && <DescriptionSheet item={item} onClose={() => setIsDescribing(false)} />}
    </Column>
  )
}
