import type { Media } from '@snp/contract'
import { moderationRoutes } from '@snp/contract/support'
import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useEffect, useState } from 'react'
import { call } from '../api'
import { t } from '../words/language'
import { Loaded } from './loaded'

const pictureWidth = 720

function Shown({ file, bytes }: { file: Media; bytes: Blob }): ReactNode {
  const [url, setUrl] = useState<string>()
  useEffect(() => {
    const made = URL.createObjectURL(bytes)
    setUrl(made)
    return () => URL.revokeObjectURL(made)
  }, [bytes])

  if (file.type === 'image') return <img src={url} alt={file.altText || t('picture')} />
  // biome-ignore lint/a11y/useMediaCaption: members' videos have no captions
  return <video src={url} controls />
}

/** Fetched here, since an `img` or `video` element cannot send the operator's token. */
export function ReportedMedia({ file }: { file: Media }): ReactNode {
  const isPicture = file.type === 'image'
  const [isWanted, setIsWanted] = useState(isPicture)
  const input = { params: { key: file.key }, query: isPicture ? { width: pictureWidth } : {} }
  const query = useQuery({
    queryKey: ['media', file.key],
    queryFn: async () => (await call(moderationRoutes.media, input, 'blob')) as Blob,
    enabled: isWanted,
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
  })

  if (isWanted)
    return <Loaded query={query}>{(bytes) => <Shown file={file} bytes={bytes} />}</Loaded>
  return (
    <button type='button' onClick={() => setIsWanted(true)}>
      {t('playVideo', { seconds: file.durationSec })}
    </button>
  )
}
