import type { signUp } from './client'

type Member = Awaited<ReturnType<typeof signUp>>

export async function publish(author: Member, fields = {}) {
  const reply = await author.post('/posts', { kind: 'post', caption: 'Bonjour', ...fields })
  if (reply.status !== 201) throw new Error(`Could not post: ${JSON.stringify(reply.body)}`)
  return reply.body
}

/** A story's canvas with these texts, from top to bottom unless they say where. */
export function canvasWith(...texts: (string | object)[]) {
  const look = { x: 270, size: 40, ink: 'white', hasPlate: false }
  return {
    ground: 'ocean',
    fit: 'cover',
    pricePlace: { x: 270, y: 820 },
    texts: texts.map((text, index) => ({
      ...look,
      y: 200 + 70 * index,
      ...(typeof text === 'string' ? { text } : text),
    })),
  }
}
