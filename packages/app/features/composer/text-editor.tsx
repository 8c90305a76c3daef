import {
  type CanvasText,
  canvasLimits,
  cleanText,
  describeProblem,
  inkSchema,
  newCanvasSchema,
} from '@snp/contract'
import { Button, Column, Cover, ErrorText, IconButton, Input, Row, Touch } from '@snp/ui'
import Smaller from 'lucide-react-native/icons/a-arrow-down'
import Larger from 'lucide-react-native/icons/a-arrow-up'
import Highlighter from 'lucide-react-native/icons/highlighter'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { inks, maxStickerWidth, styleOf, withSize } from '../../components/posts/canvas-look'
import { useMentionChoices } from '../../components/posts/mention-choices'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { changeCanvas, currentSlide } from './drafts'
import { composerStrings } from './strings'

const sizeStep = 1.2

export interface Editing {
  /** Its place among the slide's texts, or their count for a new one. */
  layer: number
  block: CanvasText
}

interface TextEditorProps extends Editing {
  unit: number
  onClose(): void
}

/** Saves each change, so that closing it in any way loses nothing. */
function TextForm({ layer, block: initial, unit, onClose }: TextEditorProps): ReactNode {
  const t = useStrings(composerStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const safe = useSafeAreaInsets()
  const [block, setBlock] = useState(initial)
  const [others] = useState(() => currentSlide().canvas.texts.filter((_, at) => at !== layer))

  function change(changes: Partial<CanvasText>): void {
    const changed = { ...block, ...changes }
    const text = cleanText(changed.text)
    setBlock(changed)
    changeCanvas({
      texts: [
        ...others.slice(0, layer),
        ...(text ? [{ ...changed, text }] : []),
        ...others.slice(layer),
      ],
    })
  }

  const { ref, choices } = useMentionChoices(block.text, (text) => change({ text }))
  const problem = newCanvasSchema.safeParse(currentSlide().canvas).error?.issues[0]?.message
  const { type, plate } = styleOf(block, unit)
  return (
    <Column flex={1} paddingTop={safe.top + 4} paddingBottom={safe.bottom + 8}>
      <Row paddingLeft={8} paddingRight={16}>
        <IconButton
          icon={Trash}
          label={t('removeText')}
          onPress={() => {
            change({ text: '' })
            onClose()
          }}
        />
        <Row flex={1} justifyContent='center'>
          <IconButton
            icon={Smaller}
            label={t('smaller')}
            isRepeatable
            isDisabled={block.size === canvasLimits.minTextSize}
            onPress={() => change({ size: withSize(block.size / sizeStep) })}
          />
          <IconButton
            icon={Larger}
            label={t('larger')}
            isRepeatable
            isDisabled={block.size === canvasLimits.maxTextSize}
            onPress={() => change({ size: withSize(block.size * sizeStep) })}
          />
          <IconButton
            icon={Highlighter}
            tone={block.hasPlate ? 'accent' : 'color'}
            label={t(block.hasPlate ? 'plateOff' : 'plateOn')}
            isRepeatable
            onPress={() => change({ hasPlate: !block.hasPlate })}
          />
        </Row>
        <Button label={common('done')} isSmall isDisabled={Boolean(problem)} onPress={onClose} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps='always'
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        <View
          style={[
            plate,
            { width: maxStickerWidth * unit },
            block.ink === 'black' && !block.hasPlate && { backgroundColor: '#FFFFFFB3' },
          ]}
        >
          <Input
            ref={ref}
            label={t('storyText')}
            value={block.text}
            multiline
            autoFocus
            scrollEnabled={false}
            allowFontScaling={false}
            cursorColor={type.color}
            // A browser's field does not otherwise grow with its text.
            style={[
              type,
              { paddingVertical: 0, minHeight: 0 },
              { fieldSizing: 'content' } as object,
            ]}
            onChangeText={(text) => change({ text })}
          />
        </View>
      </ScrollView>
      <Column paddingHorizontal={16} gap={4}>
        <ErrorText isCentred>{problem && describeProblem(problem, language)}</ErrorText>
        {choices}
      </Column>
      <Row role='radiogroup' aria-label={t('ink')} justifyContent='center'>
        {inkSchema.options.map((ink) => (
          <Touch
            key={ink}
            role='radio'
            aria-checked={ink === block.ink}
            aria-label={t(ink)}
            isRepeatable
            style={{ alignItems: 'center' }}
            onPress={() => change({ ink })}
          >
            <Column
              padding={3}
              borderRadius={20}
              borderWidth={2}
              borderColor={ink === block.ink ? '$onMedia' : 'transparent'}
            >
              <Column
                width={26}
                height={26}
                borderRadius={13}
                borderWidth={1}
                borderColor='$onMedia'
                style={{ backgroundColor: inks[ink] }}
              />
            </Column>
          </Touch>
        ))}
      </Row>
    </Column>
  )
}

export function TextEditor(props: TextEditorProps): ReactNode {
  const t = useStrings(composerStrings)
  return (
    <Cover label={t('addText')} isSheer onClose={props.onClose}>
      <TextForm {...props} />
    </Cover>
  )
}
