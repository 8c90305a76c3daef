import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { screen } from '@testing-library/react-native'
import * as Picker from 'expo-image-picker'
import { Linking } from 'react-native'
import { member, openApp, tap, type } from './support/app'
import { files } from './support/file-system'
import { granted } from './support/permissions'

test('with the camera denied, a video from the gallery is still shared', async () => {
  const awa = await member()
  await openApp(awa)
  await tap('New')
  await tap('Post')

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  granted.camera = false
  await tap('Take a photo')
  await screen.findByText(/Allow the camera in Settings/)
  await tap('Open Settings')

  const clip = readFileSync(join(__dirname, '../../../packages/api/test/fixtures/clip.mp4'))
  for (const duration of [75_000, 2_000]) {
    const uri = `file:///cache/ImagePicker/${duration}.mp4`
    files.set(uri, clip)
    const assets = [{ uri, type: 'video', width: 160, height: 90, duration }]
    Picker.launchImageLibraryAsync.mockResolvedValueOnce({ assets })
  }
  await tap('Gallery')
  await screen.findByText('This recording is too long. The limit is 60 seconds.')
  await tap('Gallery')
  await tap('Share')
  await screen.findByText('Your post is shared')

  expect(openSettings).toHaveBeenCalledTimes(1)
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled()
  expect((await awa.get(`/users/${awa.id}/posts`)).body.items).toMatchObject([
    { media: [{ type: 'video', durationSec: 2 }] },
  ])
  expect([...files.keys()]).toEqual([])
})

test('a story gets words, a mention and a price on its canvas', async () => {
  const [awa, ami] = await Promise.all([member(), member({ displayName: 'Aminata' })])
  await awa.put(`/users/${ami.id}/follow`)
  await openApp(awa)
  await tap('Add to your story')
  await tap('Tap to write')
  await type('Text', 'Merci @')
  await tap(`Mention Aminata, @${ami.handle}`)
  await tap('Done')
  await tap('Change the background')
  await tap('Add a price')
  await type('Price in XOF', '12500')
  await tap('Done')
  await tap('Share')
  await screen.findByText('Your story is shared')

  expect((await awa.get('/stories')).body.items[0].stories).toMatchObject([
    {
      price: 12_500,
      mentions: [{ id: ami.id }],
      canvas: { ground: 'sunset', texts: [{ text: `Merci @${ami.handle}`, ink: 'white' }] },
    },
  ])
})
