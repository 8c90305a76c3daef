import type { ReactNode } from 'react'
import { WaitingMoney } from '../components/held/waiting-money'
import { useOutbox } from '../features/composer/outbox'
import { UploadStrip } from '../features/composer/upload-strip'
import { FeedScreen } from '../features/feed/screen'
import { TermsQuestion } from '../features/onboarding/terms'
import { NumberQuestion } from '../features/people/number-question'
import { StoriesRow } from '../features/stories/row'

function FeedHeader(): ReactNode {
  return (
    <>
      <StoriesRow />
      <UploadStrip />
      <TermsQuestion />
      <WaitingMoney />
      <NumberQuestion />
    </>
  )
}

/** The feed under the stories row and the member's own uploads, which other features draw. */
export function FeedTab(): ReactNode {
  const sharingCount = useOutbox(({ outgoing }) => outgoing.length)
  return <FeedScreen header={FeedHeader} sharingCount={sharingCount} />
}
