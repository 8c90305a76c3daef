import type { Service } from '@snp/contract'
import { Button, Column, Row, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { FeedQuestion } from '../../components/feed-question'
import { useMe } from '../../data/me'
import { acceptTerms, useService } from '../../data/service'
import { useStrings } from '../../i18n/strings'
import { openLink } from '../../services/open-link'
import { showFailure } from '../../services/toasts'
import { onboardingStrings } from './strings'

function Documents({ termsUrl, privacyUrl }: Service): ReactNode {
  const t = useStrings(onboardingStrings)
  return (
    <Row justifyContent='center' flexWrap='wrap' columnGap={24}>
      <Button label={t('terms')} kind='link' isSmall onPress={() => openLink(termsUrl)} />
      <Button label={t('privacyNotice')} kind='link' isSmall onPress={() => openLink(privacyUrl)} />
    </Row>
  )
}

/** What a newcomer agrees to by asking for a code. */
export function TermsAtSignUp(): ReactNode {
  const t = useStrings(onboardingStrings)
  const service = useService()
  return (
    service && (
      <Column>
        <Text kind='caption' tone='muted' textAlign='center'>
          {t('agreement')}
        </Text>
        <Documents {...service} />
      </Column>
    )
  )
}

/** Stays on the feed until the present terms are accepted. It never stands between a member and her money. */
export function TermsQuestion(): ReactNode {
  const t = useStrings(onboardingStrings)
  const service = useService()
  const { termsVersion } = useMe()
  const accepting = useMutation({ mutationFn: acceptTerms, onError: showFailure })
  // `termsVersion` is undefined in an account that an earlier release saved on the phone.
  if (!service || termsVersion === undefined || termsVersion === service.termsVersion) return null
  return (
    <FeedQuestion title={t('newTerms', { service: service.name })} help={t('newTermsHelp')}>
      <Documents {...service} />
      <Button
        label={t('accept')}
        kind='secondary'
        isSmall
        isLoading={accepting.isPending}
        onPress={() => accepting.mutate(service.termsVersion)}
      />
    </FeedQuestion>
  )
}
