import { ChipStrip, Column, Gradient, Touch } from '@snp/ui'
import type { ReactNode } from 'react'
import { grounds } from '../../components/posts/canvas-look'
import { useStrings } from '../../i18n/strings'
import { useDrafts } from './drafts'
import { Thumbnail } from './local-preview'
import { composerStrings } from './strings'

export const stripHeight = 56
const size = 40

/** Chooses among several stories that are being made together. */
export function SlideStrip(): ReactNode {
  const t = useStrings(composerStrings)
  const { slides, slideIndex } = useDrafts()
  return (
    <Column height={stripHeight} justifyContent='flex-end' paddingHorizontal={16}>
      <ChipStrip>
        {[...slides.entries()].map(
          ([
            index,
            {
              items: [item],
              canvas,
            },
          ]) => (
            <Touch
              key={index}
              role='radio'
              aria-checked={index === slideIndex}
              aria-label={t('storyOf', { position: index + 1, total: slides.length })}
              onPress={() => useDrafts.setState({ slideIndex: index })}
            >
              <Column
                padding={2}
                borderRadius={14}
                borderWidth={2}
                borderColor={index === slideIndex ? '$accent' : 'transparent'}
              >
                {item ? (
                  <Thumbnail item={item} size={size} />
                ) : (
                  <Gradient
                    colors={grounds[canvas.ground].colors}
                    style={{ width: size, height: size, borderRadius: 10 }}
                  />
                )}
              </Column>
            </Touch>
          ),
        )}
      </ChipStrip>
    </Column>
  )
}
