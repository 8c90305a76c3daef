import { useRef, useState } from 'react'
import { uploadMedia } from '../../services/upload'

interface AvatarDraft {
  uri: string | null | undefined
  progress: number | undefined
  choose(uri: string | null): void
  /** The `avatarKey` to save. A photo goes up once, however often saving is refused. */
  upload(): Promise<string | null | undefined>
}

/** The photo chosen in the profile form. It stays on the phone until the form is saved. */
export function useAvatarDraft(): AvatarDraft {
  const [uri, choose] = useState<string | null>()
  const [progress, setProgress] = useState<number>()
  const sent = useRef<{ uri: string; key: string }>(undefined)

  async function upload(): Promise<string | null | undefined> {
    if (!uri) return uri
    if (sent.current?.uri !== uri) {
      setProgress(0)
      const { key } = await uploadMedia(uri, { onProgress: setProgress }).finally(() =>
        setProgress(undefined),
      )
      sent.current = { uri, key }
    }
    return sent.current.key
  }

  return { uri, progress, choose, upload }
}
