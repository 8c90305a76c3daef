import { Button, Row } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { FeedQuestion } from '../../components/feed-question'
import { useMe } from '../../data/me'
import { savePrivacy } from '../../data/privacy'
import { useStrings } from '../../i18n/strings'
import { showDone, showFailure } from '../../services/toasts'
import { privacyStrings } from './strings'

/** Stays on the feed until it is answered, and is never asked again on any device. */
export function NumberQuestion(): ReactNode {
  const t = useStrings(privacyStrings)
  const saving = useMutation({
    mutationFn: (isFoundByNumber: boolean) => savePrivacy({ isFoundByNumber }),
    onSuccess: () => showDone(t('answered')),
    onError: showFailure,
  })
  if (useMe().isFoundByNumber !== null) return null
  return (
    <FeedQuestion title={t('question')} help={t('isFoundByNumberHelp')}>
      <Row gap={8}>
        {[false, true].map((isYes) => (
          <Button
            key={String(isYes)}
            label={t(isYes ? 'yes' : 'no')}
            kind='secondary'
            isSmall
            isWide
            isLoading={saving.isPending && saving.variables === isYes}
            isDisabled={saving.isPending}
            onPress={() => saving.mutate(isYes)}
          />
        ))}
      </Row>
    </FeedQuestion>
  )
}
