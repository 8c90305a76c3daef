import { ErrorText, Meta, ProgressBar } from '@snp/ui'
import { type ReactNode, useLayoutEffect } from 'react'
import { PreparingVideo } from '../../components/media-preparing'
import { useStrings } from '../../i18n/strings'
import { useAdding } from './add-media'
import { maxOutgoing, useOutbox } from './outbox'
import { composerStrings } from './strings'

interface Hindrance {
  isPreparing: boolean
  isOutboxFull: boolean
  /** Says what is under way, or what went wrong. Null when there is nothing to say. */
  status: ReactNode
}

/** What keeps `count` more posts from being shared now. */
export function useHindrance(count: number): Hindrance {
  const t = useStrings(composerStrings)
  const { preparing, problem } = useAdding()
  const isOutboxFull = useOutbox(({ outgoing }) => outgoing.length + count > maxOutgoing)
  useLayoutEffect(() => void useAdding.setState({ problem: null }), [])
  const error = isOutboxFull ? t('outboxFull', { max: maxOutgoing }) : problem
  const status = (error || preparing) && (
    <>
      <ErrorText isCentred>{error}</ErrorText>
      {preparing && (
        <PreparingVideo>
          <Meta text={t('preparing', preparing)} />
          <ProgressBar
            label={t('preparing', preparing)}
            value={(preparing.position - 1) / preparing.total}
          />
        </PreparingVideo>
      )}
    </>
  )
  return { isPreparing: preparing !== null, isOutboxFull, status }
}
