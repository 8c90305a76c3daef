import { canvasLimits, groundSchema } from '@snp/contract'
import { Button, Column, confirm, IconButton, type MenuItem, Row, Sheet, showMenu } from '@snp/ui'
import AtSign from 'lucide-react-native/icons/at-sign'
import Captions from 'lucide-react-native/icons/captions'
import Crop from 'lucide-react-native/icons/crop'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Maximize from 'lucide-react-native/icons/maximize'
import Minimize from 'lucide-react-native/icons/minimize'
import Palette from 'lucide-react-native/icons/palette'
import Tag from 'lucide-react-native/icons/tag'
import Trash from 'lucide-react-native/icons/trash'
import Type from 'lucide-react-native/icons/type'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { grounds } from '../../components/posts/canvas-look'
import { PriceField, readPrice } from '../../components/posts/price'
import { postStrings } from '../../components/posts/strings'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { CropEditor, canCrop } from './crop-editor'
import { DescriptionSheet } from './description-sheet'
import { changeCanvas, changeSlide, currentSlide, discardSlide } from './drafts'
import type { Slide } from './slides'
import { composerStrings } from './strings'

/** Words in the old ground's own ink take the new one's, so that they stay readable. */
function nextGround({ canvas: { ground: before, texts }, items }: Slide): void {
  const all = groundSchema.options
  const ground = all[(all.indexOf(before) + 1) % all.length] ?? before
  const isOnGround = ({ ink, hasPlate }: (typeof texts)[number]): boolean =>
    items.length === 0 && !hasPlate && ink === grounds[before].ink
  changeCanvas({
    ground,
    texts: texts.map((block) =>
      isOnGround(block) ? { ...block, ink: grounds[ground].ink } : block,
    ),
  })
}

function PriceForm({ onClose }: { onClose(): void }): ReactNode {
  const common = useStrings(commonStrings)
  const [text, setText] = useState(currentSlide().price ?? '')
  function change(price: string): void {
    setText(price)
    changeSlide({ price: readPrice(price).error ? undefined : price })
  }
  return (
    <Column gap={12}>
      <PriceField text={text} onChange={change} autoFocus />
      <Button
        label={common('done')}
        isDisabled={Boolean(readPrice(text).error)}
        onPress={onClose}
      />
    </Column>
  )
}

export function PriceSheet({ onClose }: { onClose(): void }): ReactNode {
  const posts = useStrings(postStrings)
  return (
    <Sheet label={posts('price')} onClose={onClose}>
      <PriceForm onClose={onClose} />
    </Sheet>
  )
}

interface StoryToolsProps {
  slide: Slide
  isBusy: boolean
  /** Starts a new text with these characters. */
  onWrite(text: string): void
  onPrice(): void
}

export function StoryTools({ slide, isBusy, onWrite, onPrice }: StoryToolsProps): ReactNode {
  const t = useStrings(composerStrings)
  const posts = useStrings(postStrings)
  const common = useStrings(commonStrings)
  const [open, setOpen] = useState<'crop' | 'description'>()
  const close = (): void => setOpen(undefined)
  const {
    canvas,
    items: [item],
  } = slide
  const isFull = isBusy || canvas.texts.length >= canvasLimits.texts

  async function askToDiscard(): Promise<void> {
    const question = { title: t('discardStory'), body: t('discardStoryBody'), action: t('discard') }
    if (await confirm({ ...question, isDestructive: true })) discardSlide()
  }

  function showOptions(): void {
    const isFilling = canvas.fit === 'cover'
    const items: (MenuItem | false | undefined)[] = [
      item && {
        label: t(isFilling ? 'showWhole' : 'fill'),
        icon: isFilling ? Minimize : Maximize,
        onPress: () => changeCanvas({ fit: isFilling ? 'contain' : 'cover' }),
      },
      item && canCrop(item) && { label: t('crop'), icon: Crop, onPress: () => setOpen('crop') },
      item && { label: t('describe'), icon: Captions, onPress: () => setOpen('description') },
      { label: t('discardStory'), icon: Trash, isDestructive: true, onPress: askToDiscard },
    ]
    showMenu(
      t('storyTitle'),
      items.flatMap((each) => each || []),
    )
  }

  return (
    <Row justifyContent='space-between'>
      <Row borderRadius={22} backgroundColor='$glass'>
        <IconButton icon={X} label={common('close')} onPress={goBack} />
      </Row>
      <Row borderRadius={22} paddingHorizontal={4} backgroundColor='$glass'>
        <IconButton
          icon={Type}
          label={t('addText')}
          isDisabled={isFull}
          onPress={() => onWrite('')}
        />
        <IconButton
          icon={AtSign}
          label={t('addMention')}
          isDisabled={isFull}
          onPress={() => onWrite('@')}
        />
        <IconButton
          icon={Tag}
          label={posts(slide.price ? 'changePrice' : 'addPrice')}
          isDisabled={isBusy}
          onPress={onPrice}
        />
        <IconButton
          icon={Palette}
          label={t('changeGround')}
          isRepeatable
          isDisabled={item && canvas.fit === 'cover'}
          onPress={() => nextGround(slide)}
        />
        <IconButton
          icon={Ellipsis}
          label={t('moreTools')}
          isDisabled={isBusy}
          onPress={showOptions}
        />
      </Row>
      {item && open === 'crop' && <CropEditor item={item} onClose={close} />}
      {item && open === 'description' && <DescriptionSheet item={item} onClose={close} />}
    </Row>
  )
}
