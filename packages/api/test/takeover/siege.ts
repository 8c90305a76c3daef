import { expect } from 'vitest'
import { pin as firstPin, randomPhone } from '../support'
import {
  changeNumber,
  guessWrong,
  newDevice,
  resetPin,
  sessionsOf,
  standingOf,
} from '../support/devices'

const dayMs = 86_400_000
const balance = 50_000
const [thiefsPin, ownersNewPin] = ['6666', '7777']
const isOk = ({ status }) => status < 300

/**
 * One account, its owner, and a thief who holds `loot`: any of her phone, SIM card and PIN. It
 * knows only the promise, and nothing of how the server keeps it.
 */
export async function createSiege({ server, desk, shop, seen }, loot: string, dice) {
  const member = await server.member({ balance })
  const [hasPhone, hasSim, hasPin] = ['phone', 'sim', 'pin'].map((item) => loot.includes(item))
  const now = () => server.deps.clock.now().getTime()
  const thiefsNumber = randomPhone()
  const thief = {
    devices: hasPhone ? [member] : [],
    numbers: [thiefsNumber, ...(hasSim ? [member.phone] : [])],
  }
  // Her operator may have given her a new SIM card while his still gets the codes.
  const owner = {
    device: hasPhone ? null : member,
    number: hasSim && dice.chance(0.5) ? null : member.phone,
    pin: firstPin,
  }
  const story = [`loot: ${loot}`]
  const told = () => story.join(', ')
  let spent = 0
  /** When the thief asked for a reset that nobody has challenged. */
  let resetAt = null
  let isBack = false

  const hasWaited = () => resetAt !== null && now() - resetAt >= dayMs
  const isEntitled = () => !isBack && (hasPin || hasWaited())
  function challenge() {
    if (resetAt === null || hasWaited()) return
    resetAt = null
    seen.add('reset challenged')
  }

  async function pay(device, pin) {
    const reply = await device.send(shop, 100, { pin })
    if (isOk(reply)) spent += 100
    return isOk(reply)
  }

  /** Signing in with a number that is not the account's opens a new one, which is of no interest. */
  async function signIn(phone) {
    const device = await newDevice(server, { phone })
    return device.isNew ? null : device
  }

  async function signOthersOut(device, body) {
    const listed = await device.get('/me/sessions')
    for (const { id, isCurrent } of listed.body.items ?? []) {
      if (!isCurrent) await device.delete(`/me/sessions/${id}`, body)
    }
  }

  const pinInHand = () => (hasPin && dice.chance(0.7) ? firstPin : thiefsPin)
  const thiefMoves = {
    async pay(device) {
      if (!(await pay(device, pinInHand()))) return
      expect(isEntitled(), told()).toBe(true)
      seen.add(hasPin ? 'theft by PIN' : 'theft by reset')
    },
    async read(device) {
      if (!isOk(await device.get('/transactions'))) return
      expect(isEntitled() || (device === member && !isBack), told()).toBe(true)
    },
    async reset(device) {
      const holdsNumber = thief.numbers.includes((await device.get('/me')).body.phone)
      if (holdsNumber && isOk(await resetPin(device, thiefsPin)) && !hasWaited()) resetAt = now()
    },
    guess: (device) => guessWrong(device, dice.pick([1, 4, 5])),
    cancel: (device) =>
      Promise.all(['pin-reset', 'number-change'].map((what) => device.delete(`/me/${what}`))),
    evict: (device) => signOthersOut(device, dice.chance(0.5) ? { pin: pinInHand() } : undefined),
    changePin: (device) => device.put('/me/pin', { currentPin: pinInHand(), pin: thiefsPin }),
    move: (device) => changeNumber(device, thiefsNumber, pinInHand()),
    firstPin: (device) => device.post('/me/pin', { pin: thiefsPin }),
  }

  async function thiefPlays() {
    if (dice.chance(thief.devices.length === 0 ? 1 : 0.3)) {
      const phone = dice.pick(thief.numbers.slice(-1).concat(isEntitled() ? thiefsNumber : []))
      thief.devices = [...thief.devices, await signIn(phone)].filter(Boolean)
    }
    for (let turn = 0; turn < 2 && thief.devices.length > 0; turn++) {
      const move = dice.weighted({
        pay: 4,
        read: 2,
        reset: 4,
        guess: 2,
        cancel: 1,
        evict: 1,
        changePin: 1,
        move: 1,
        firstPin: 1,
      })
      const device = dice.pick(thief.devices)
      story.push(`thief ${move}`)
      await thiefMoves[move](device)
      if ((await device.get('/me')).status === 401)
        thief.devices = thief.devices.filter((each) => each !== device)
    }
  }

  async function ownersDevice() {
    const isIn = owner.device && isOk(await owner.device.get('/me'))
    if (!isIn) owner.device = owner.number && (await signIn(owner.number))
    return owner.device
  }

  const ownerMoves = {
    async pay(device) {
      const isPaid = await pay(device, owner.pin)
      if (isPaid) challenge()
      // Someone with only her number can never stop her own phone from paying.
      if (!hasPhone && !isEntitled()) expect(isPaid, told()).toBe(true)
    },
    async cancel(device) {
      const { reset } = await standingOf(device)
      if (!reset) return
      expect((await device.delete('/me/pin-reset')).status, told()).toBe(204)
      challenge()
    },
  }

  return {
    async playRound() {
      await thiefPlays()
      const move = dice.weighted({ sleep: 6, pay: 1, cancel: 1, supportCancels: 0.3 })
      story.push(`owner ${move}`)
      const device = ownerMoves[move] && (await ownersDevice())
      if (device) await ownerMoves[move](device)
      if (move !== 'supportCancels') return
      await desk.safeguard(member, 'cancel_reset')
      challenge()
    },

    /** With her PIN and her number still her own, she needs nobody. */
    async recoverAlone() {
      if (hasSim || hasPin) return thiefPlays()
      // He locks the PIN whenever he can, since signing him out takes it.
      if (hasPhone) await guessWrong(member, 5)
      const device = await ownersDevice()
      await device.post('/auth/confirm', { pin: owner.pin })
      await signOthersOut(device, { pin: owner.pin })
    },

    async askSupport() {
      if (hasSim || hasPin) {
        owner.number = randomPhone()
        owner.pin = ownersNewPin
        await desk.together(member, 'change_number', owner.number)
        await thiefPlays()
        await desk.together(member, 'reset_pin')
        isBack = true
        await thiefPlays()
        expect((await resetPin(await ownersDevice(), owner.pin)).status, told()).toBe(200)
      }
      isBack = true
      seen.add(hasSim || hasPin ? 'back through support' : 'back alone')
      await thiefPlays()
    },

    async expectOwnerAlone() {
      await thiefPlays()
      expect(await pay(owner.device, owner.pin), told()).toBe(true)
      expect(await sessionsOf(owner.device), told()).toHaveLength(1)
      expect((await owner.device.get('/wallet')).body.balance, told()).toBe(balance - spent)
    },
  }
}
