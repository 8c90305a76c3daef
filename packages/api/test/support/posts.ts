import type { signUp } from './client'

type Member = Awaited<ReturnType<typeof signUp>>

export async function publish(author: Member, fields = {}) {
  const reply = await author.post('/posts', { kind: 'post', caption: 'Bonjour', ...fields })
  if (reply.status !== 201) throw new Error(`Could not post: ${JSON.stringify(reply.body)}`)
  return reply.body
}
