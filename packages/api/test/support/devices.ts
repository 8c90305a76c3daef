import { noticeTexts } from '../../src/account/notices'
import { demoService } from '../../src/demo/service'
import { writeOut } from '../../src/texts/send'
import { openSocket, pin, signInByCode } from './client'

export const codeOf = async (reply) => (await reply).body?.code
export const standingOf = async (device) => (await device.get('/me/standing')).body
export const eventsOf = async (device) =>
  (await device.get('/notifications')).body.items.map(({ event }) => event)

/** Another phone, which has received a code for the member's number and nothing more. */
export async function newDevice(server, { phone }) {
  const device = await signInByCode(server.url, phone)
  return {
    ...device,
    listen: () => openSocket(server.url, device.token),
    confirm: (given = pin) => device.post('/auth/confirm', { pin: given }),
    send: (to, amount, extra = {}) =>
      device.pay('/sends', { recipientId: to.id, amount, pin, ...extra }),
  }
}

export async function confirmedDevice(server, member) {
  const device = await newDevice(server, member)
  await device.confirm()
  return device
}

export const sessionsOf = async (device) => (await device.get('/me/sessions')).body.items

/** Gives the first refusal, or the reset. */
export async function resetPin(device, newPin = '9999') {
  const sent = await device.post('/me/pin-reset/code')
  return sent.status === 204 ? device.post('/me/pin-reset', { code: '123456', pin: newPin }) : sent
}

export async function changeNumber(device, phone, given = pin) {
  const sent = await device.post('/me/number-change/code', { phone })
  if (sent.status !== 204) return sent
  return device.post('/me/number-change', { phone, code: '123456', pin: given })
}

/** The codes of the replies to so many wrong PINs. */
export async function guessWrong(device, times) {
  const codes = []
  while (codes.length < times)
    codes.push(await codeOf(device.post('/auth/confirm', { pin: '0000' })))
  return codes
}

const notices = Object.values(noticeTexts).flatMap((wording) =>
  ['en', 'fr'].map((language) => writeOut({ service: demoService }, { wording, language })),
)

/** A gateway that keeps what it is given, to pass to `startServer` as `sms`. */
export function createInbox() {
  const texts = []
  const inbox = {
    isDown: false,
    async send(phone, text) {
      if (inbox.isDown) throw new Error('gateway down')
      texts.push({ phone, text })
    },
    noticesTo: ({ phone }) =>
      texts
        .filter((sms) => sms.phone === phone && notices.includes(sms.text))
        .map(({ text }) => text),
  }
  return inbox
}
