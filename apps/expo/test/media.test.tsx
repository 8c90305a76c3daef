import { randomBytes, randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beginSession, forgetSession } from '@snp/app/data/session'
import { playSound } from '@snp/app/services/av/sound'
import { VideoView } from '@snp/app/services/av/video'
import { prepareMedia } from '@snp/app/services/media/prepare'
import { uploadMedia } from '@snp/app/services/upload'
import { useConnection } from '@snp/app/stores/connection'
import { usePreferences } from '@snp/app/stores/preferences'
import { render, screen, waitFor } from '@testing-library/react-native'
import * as Picker from 'expo-image-picker'
import { Platform } from 'react-native'
import { member, openApp, tap } from './support/app'
import { microphone } from './support/audio-hardware'
import { jobs } from './support/compressor'
import { files, line } from './support/file-system'
import { pictures } from './support/image-manipulator'
import { isScreenHeld } from './support/keep-awake'

const megabyte = 1024 * 1024
const fixture = (name) => readFileSync(join(__dirname, '../../../packages/api/test/fixtures', name))
const clip = fixture('clip.mp4')
const padded = (bytes, megabytes) => Buffer.concat([bytes], megabytes * megabyte)

/** The pickers always hand over a copy in the cache. */
function picked(bytes, facts = {}) {
  const uri = `file:///cache/ImagePicker/${randomUUID()}.jpg`
  files.set(uri, Buffer.from(bytes, 'latin1'))
  pictures.set(uri, facts)
  return { uri, type: 'image', width: 1920, height: 1080, ...facts }
}
const filmed = (bytes, seconds) => picked(bytes, { type: 'video', duration: seconds * 1000 })

async function signedIn() {
  const awa = await member()
  await beginSession(awa.token)
  useConnection.setState({ hasNetwork: true, isLive: true })
  return awa
}

const { send } = line
afterEach(() => {
  line.send = send
  jobs.length = 0
  jest.useRealTimers()
  useConnection.setState({ hasNetwork: true, isLive: false })
})

describe('an upload', () => {
  test('rides out cuts and lost replies, and goes on from its last part when the network is back', async () => {
    const awa = await signedIn()
    const bytes = randomBytes(3 * megabyte)
    const { uri } = picked(bytes)
    const offsets = []
    line.send = async (request) => {
      const count = offsets.push(request.headers['upload-offset'] / 1024)
      if (count === 2) throw new Error('Cut on the way')
      const reply = await send(request)
      if (count === 6) useConnection.setState({ hasNetwork: false })
      if (count === 4 || count === 6) throw new Error('The reply was lost')
      return reply
    }
    await expect(uploadMedia(uri, { as: 'file' })).rejects.toThrow('No answer')
    useConnection.setState({ hasNetwork: true })
    const { url } = await uploadMedia(uri, { as: 'file' })

    expect(offsets).toEqual([0, 512, 512, 768, 1280, 1536, 2048, 2560])
    expect((await awa.get(url)).bytes.equals(bytes)).toBe(true)
    expect([...files.keys()]).toEqual([uri])
  })

  test.each([
    ['is not given up on return from ten minutes in the background', 1, 1],
    ['is tried again after 90 silent seconds in the foreground', 19, 2],
  ])('%s', async (_, firings, expectedTries) => {
    await signedIn()
    const timers = [jest.spyOn(globalThis, 'setInterval'), jest.spyOn(globalThis, 'setTimeout')]
    let tries = 0
    line.send = async (request) => {
      const isFirst = ++tries === 1
      // Timers stand still in the background, and each that fell due fires once on return.
      const due = timers
        .flatMap(({ mock }) => mock.calls)
        .filter(([, ms]) => ms >= 5_000 && ms <= 90_000)
      for (let count = 0; isFirst && count < firings; count++) for (const [fire] of due) fire()
      return send(request)
    }
    await uploadMedia(picked('words').uri, { as: 'file' })
    for (const timer of timers) timer.mockRestore()
    expect(tries).toBe(expectedTries)
  })
})

describe('a picked photo', () => {
  test('of 50 megapixels is compressed, and its original leaves the phone’s cache', async () => {
    const photo = await prepareMedia(picked('\xff\xd8\xff', { width: 8160, height: 6120 }))
    expect(photo).toMatchObject({ width: 1440, height: 1080 })
    expect([...files.keys()]).toEqual([photo.uri])
  })

  test('is smaller with the data saver on', async () => {
    usePreferences.setState({ isSavingData: true })
    const photo = await prepareMedia(picked('\xff\xd8\xff', { width: 4000, height: 3000 }))
    expect(photo.width).toBe(1080)
  })

  test.each([false, true])('keeps its transparent parts (avatar: %s)', async (isAvatar) => {
    const { uri } = await prepareMedia(picked('\x89PNG', { hasAlpha: true }), { isAvatar })
    expect(pictures.get(uri).hasAlpha).toBe(true)
  })

  test('that moves goes up as it is', async () => {
    const gif = picked('GIF89a')
    expect(await prepareMedia(gif)).toMatchObject({ uri: gif.uri, isMoving: true })
  })

  test('that the phone cannot open goes up as it is, unless the server could not either', async () => {
    const unreadable = (bytes) => {
      const asset = picked(bytes)
      pictures.set(asset.uri, {
        get width() {
          throw new Error('Loading bitmap failed')
        },
      })
      return asset
    }
    const codeOf = (bytes) =>
      prepareMedia(unreadable(bytes)).catch(({ response }) => response.data.code)
    const jpeg = unreadable('\xff\xd8\xff')
    expect((await prepareMedia(jpeg)).uri).toBe(jpeg.uri)
    expect(await codeOf('\0\0\0\x18ftypheic')).toBe('media_heic')
    expect(await codeOf('Plain words')).toBe('media_unsupported')
    expect(await codeOf('')).toBe('media_empty')
  })
})

describe('a picked video', () => {
  async function nextJob() {
    await waitFor(() => expect(jobs).not.toEqual([]))
    return jobs.at(-1)
  }

  test('shows that it is being prepared, can be left out, and goes up compressed', async () => {
    const awa = await member()
    await openApp(awa)
    await tap('New')
    await tap('Post')
    Picker.launchImageLibraryAsync.mockImplementation(async () => ({
      assets: [filmed(padded(clip, 5), 2)],
    }))
    await tap('Gallery')
    await nextJob()
    await tap('Leave this video out')
    await waitFor(() => expect([files.size, isScreenHeld()]).toEqual([0, false]))

    jobs.length = 0
    await tap('Gallery')
    const job = await nextJob()
    expect(job.options).toMatchObject({ maxSize: 1280, bitrate: 1_200_000 })
    job.onProgress(0.4)
    await waitFor(() =>
      expect(screen.getByLabelText('Preparing your video').props['aria-valuenow']).toBe(40),
    )
    expect(isScreenHeld()).toBe(true)
    const sent = []
    line.send = (request) => sent.push(request.data.length) && send(request)
    job.finish(clip)
    await tap('Share')
    await screen.findByText('Your post is shared')
    expect([sent, files.size]).toEqual([[clip.length], 0])
  })

  test('of five minutes is made to fit a chat', async () => {
    const preparing = prepareMedia(filmed(padded(clip, 60), 300), { isForChat: true })
    const { options, finish } = await nextJob()
    expect(((options.bitrate + 256_000) * 300) / 8).toBeLessThan(22 * megabyte)
    expect(options.maxSize).toBe(853)
    finish(clip)
    expect(files.get((await preparing).uri)).toBe(clip)
  })

  test.each([
    ['fails', (job) => job.fail()],
    ['loses the sound', (job) => job.finish(fixture('rotated-silent.mov'))],
  ])('goes up as it is when the encoder %s', async (_, end) => {
    const asset = filmed(padded(clip, 5), 2)
    const preparing = prepareMedia(asset)
    end(await nextJob())
    expect([(await preparing).uri, ...files.keys()]).toEqual([asset.uri, asset.uri])
  })

  test('that was trimmed is kept from Android’s encoder, which would show the cut footage', async () => {
    const asset = filmed(padded(fixture('trimmed.mp4'), 5), 1)
    const preparing = prepareMedia(asset)
    if (Platform.OS === 'ios') (await nextJob()).finish(clip)
    expect((await preparing).uri === asset.uri).toBe(Platform.OS === 'android')
  })
})

test('what plays keeps the screen on, and is heard with the silent switch on', async () => {
  microphone.audioMode = null
  const video = (props) => <VideoView uri='file:///clip.mp4' isPlaying isLooping {...props} />
  render(video({ isMuted: true }))
  expect([isScreenHeld(), microphone.audioMode]).toEqual([false, null])
  screen.rerender(video({ isMuted: false }))
  await waitFor(() => expect(microphone.audioMode).toMatchObject({ playsInSilentModeIOS: true }))
  expect(isScreenHeld()).toBe(true)
  screen.rerender(video({ isPlaying: false }))
  await waitFor(() => expect(isScreenHeld()).toBe(false))

  const stop = await playSound('file:///voice.m4a', 0, { onSeconds() {} })
  expect(isScreenHeld()).toBe(true)
  stop()
  await waitFor(() => expect(isScreenHeld()).toBe(false))
})

test('signing out removes every copy of the member’s files, and none of the app’s own', async () => {
  await signedIn()
  const own = ['ExponentAsset-1f.ttf', 'image_manager_disk_cache/journal'].map(
    (name) => `file:///cache/${name}`,
  )
  const copies = [
    'relev%C3%A9%20mars.csv',
    'ImagePicker/a.jpg',
    'DocumentPicker/bail.pdf',
    'uploads/a.mp4',
  ]
    .map((name) => `file:///cache/${name}`)
    .concat('file:///documents/kept/a.jpg', Platform.OS === 'ios' ? 'file:///tmp/capture.MOV' : [])
  for (const uri of [...own, ...copies]) files.set(uri, clip)
  await forgetSession()
  expect([...files.keys()]).toEqual(own)
})
