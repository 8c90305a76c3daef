import { expect, test } from 'vitest'
import { startServer } from './support'
import { sendMessage } from './support/chat'

const server = await startServer()
const [author, friend] = [await server.member(), await server.member()]
const accents = `a${'\u0301'.repeat(43_999)}${'\u0316'.repeat(43_999)}`
const message = 'One letter has too many accents. Remove some of them.'

test('a caption of 88,000 accents is refused for its accents', async () => {
  const { status, body } = await author.post('/posts', { kind: 'post', caption: accents })
  expect({ status, message: body.message }).toEqual({ status: 400, message })
})

test('so is a chat message', async () => {
  const answer = await sendMessage(await author.listen(), friend, { text: accents })
  expect(answer).toMatchObject({ type: 'message.refused', code: 'too_many_marks', message })
})
