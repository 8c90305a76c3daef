import { z } from 'zod'
import { problem } from './core/problems'
import { countCharacters, requiredTextSchema } from './rules/text'

/**
 * A story is laid out on a surface of this size, which each screen scales as a whole. Places are
 * the centre of a thing, and sizes the height of its type, in these units.
 */
export const canvasSize = { width: 540, height: 960 } as const

export const canvasLimits = {
  texts: 10,
  /** Of all its texts together, as for a caption. */
  characters: 2_200,
  /** The same limit in UTF-16 units, so that one story always fits in a page of `GET /stories`. */
  units: 10_000,
  minTextSize: 20,
  maxTextSize: 120,
} as const

export const groundSchema = z.enum(['mint', 'sunset', 'ocean', 'plum', 'forest', 'night'])
export type Ground = z.infer<typeof groundSchema>

export const inkSchema = z.enum(['white', 'black', 'lime', 'cyan', 'yellow', 'orange', 'pink'])
export type Ink = z.infer<typeof inkSchema>

const placeSchema = z.object({
  x: z.int().min(0).max(canvasSize.width),
  y: z.int().min(0).max(canvasSize.height),
})
export type Place = z.infer<typeof placeSchema>

const textLookSchema = placeSchema.extend({
  size: z.int().min(canvasLimits.minTextSize).max(canvasLimits.maxTextSize),
  ink: inkSchema,
  /** The ink fills a plate behind the words, which are then black or white. */
  hasPlate: z.boolean(),
})

export const canvasSchema = z.object({
  /** Shows wherever the picture does not. */
  ground: groundSchema,
  fit: z.enum(['cover', 'contain']),
  /** Later ones are drawn on top. */
  texts: z.array(textLookSchema.extend({ text: z.string() })),
  /** Where the price is drawn, if the story has one. */
  pricePlace: placeSchema,
})
export type Canvas = z.infer<typeof canvasSchema>
export type CanvasText = Canvas['texts'][number]

/** A story's caption: its texts from top to bottom. Reports, alerts and older programs read this. */
export function captionOf({ texts }: Pick<Canvas, 'texts'>): string {
  return [...texts]
    .sort((one, other) => one.y - other.y)
    .map(({ text }) => text)
    .join('\n')
}

function hasRoomFor(canvas: Pick<Canvas, 'texts'>): boolean {
  const words = captionOf(canvas)
  return words.length <= canvasLimits.units && countCharacters(words) <= canvasLimits.characters
}

export const newCanvasSchema = canvasSchema
  .extend({
    texts: z
      .array(textLookSchema.extend({ text: requiredTextSchema(canvasLimits.characters) }))
      .max(canvasLimits.texts),
  })
  .refine(hasRoomFor, problem('too_long', { max: canvasLimits.characters }))
