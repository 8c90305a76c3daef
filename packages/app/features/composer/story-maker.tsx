import { audienceSchema, canvasSize } from '@snp/contract'
import { Button, Chip, Column, IconButton, Row, Stage, showMenu } from '@snp/ui'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { type ReactNode, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCanvasSize } from '../../components/posts/canvas'
import { newText } from '../../components/posts/canvas-look'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { useHindrance } from './adding-status'
import { audienceIcons } from './audience'
import { isBlank, isReadyToShare } from './draft'
import { currentSlide, setSlides, setStoryAudience, useDrafts } from './drafts'
import { share } from './sending'
import { SlideCanvas } from './slide-canvas'
import { SlideStrip, stripHeight } from './slide-strip'
import { maxSlides } from './slides'
import { sourcesOf } from './sources'
import { PriceSheet, StoryTools } from './story-tools'
import { composerStrings } from './strings'
import { type Editing, TextEditor } from './text-editor'

const footerHeight = 60
/** Each new text starts lower than the last, so that it does not hide it. */
const textStarts = [480, 640, 320, 760, 200]

function shareStories(): void {
  const made = useDrafts.getState().slides.filter((slide) => !isBlank(slide))
  // A second tap finds them already gone.
  if (made.length === 0) return
  share(made)
  setSlides([])
  goToTab('Feed')
}

export function StoryMaker(): ReactNode {
  const t = useStrings(composerStrings)
  const safe = useSafeAreaInsets()
  const drafts = useDrafts()
  const slide = currentSlide(drafts)
  const made = drafts.slides.filter((each) => !isBlank(each))
  const hasStrip = drafts.slides.length > 1
  const { width } = useCanvasSize(footerHeight + (hasStrip ? stripHeight : 0))
  const { isPreparing, isOutboxFull, status } = useHindrance(made.length)
  const [editing, setEditing] = useState<Editing>()
  const [isPricing, setIsPricing] = useState(false)
  const { canvas, items, audience } = slide
  const sources = sourcesOf('story', ['images', 'videos'])

  function write(text: string): void {
    const layer = canvas.texts.length
    const y = textStarts[layer % textStarts.length] ?? 0
    const block = { ...newText(text, canvas.ground, items.length > 0), y }
    setEditing({ layer, block: text ? { ...block, hasPlate: true } : block })
  }

  function chooseAudience(): void {
    const choices = audienceSchema.options.map((choice) => ({
      label: t(choice),
      detail: t('storyHint'),
      icon: audienceIcons[choice],
      onPress: () => setStoryAudience(choice),
    }))
    showMenu(t('audience'), choices)
  }

  return (
    <Stage>
      <Column flex={1} alignItems='center' justifyContent='flex-end'>
        {/* A picture that arrives may bring its own slide onto the canvas. */}
        <Column pointerEvents={isPreparing ? 'none' : 'auto'}>
          <SlideCanvas
            key={drafts.slideIndex}
            slide={slide}
            width={width}
            hiddenLayer={editing?.layer}
            onWrite={() => write('')}
            onEditText={setEditing}
            onEditPrice={() => setIsPricing(true)}
          />
        </Column>
        <Column position='absolute' width={width - 24} bottom={12} gap={8} pointerEvents='box-none'>
          {status && (
            <Column gap={8} padding={12} borderRadius={14} backgroundColor='$glass'>
              {status}
            </Column>
          )}
          {isBlank(slide) && !slide.price && !isPreparing && !editing && (
            <Row flexWrap='wrap' columnGap={8} justifyContent='center'>
              {sources.map((source) => (
                <Button key={source.label} {...source} kind='secondary' isSmall />
              ))}
            </Row>
          )}
        </Column>
      </Column>
      <Column opacity={editing ? 0 : 1}>
        {hasStrip && <SlideStrip />}
        <Row
          height={footerHeight}
          marginBottom={safe.bottom}
          paddingLeft={4}
          paddingRight={12}
          gap={4}
        >
          <IconButton
            icon={ImagePlus}
            label={t('addPicture')}
            isDisabled={isPreparing || (made.length >= maxSlides && items.length > 0)}
            onPress={() => showMenu(t('addPicture'), sources)}
          />
          <Row flex={1}>
            <Chip icon={audienceIcons[audience]} label={t(audience)} onPress={chooseAudience} />
          </Row>
          <Button
            label={made.length > 1 ? t('shareCount', { count: made.length }) : t('share')}
            isSmall
            isDisabled={
              made.length === 0 || !made.every(isReadyToShare) || isPreparing || isOutboxFull
            }
            onPress={shareStories}
          />
        </Row>
      </Column>
      {!editing && (
        <Column position='absolute' top={safe.top + 8} left={8} right={8}>
          <StoryTools
            slide={slide}
            isBusy={isPreparing}
            onWrite={write}
            onPrice={() => setIsPricing(true)}
          />
        </Column>
      )}
      {editing && (
        <TextEditor
          {...editing}
          unit={width / canvasSize.width}
          onClose={() => setEditing(undefined)}
        />
      )}
      {isPricing && <PriceSheet onClose={() => setIsPricing(false)} />}
    </Stage>
  )
}
