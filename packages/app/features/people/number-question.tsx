import { Button, Column, Row, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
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
    <Column
      gap={4}
      padding={14}
      paddingBottom={8}
      marginVertical={8}
      borderRadius={16}
      borderWidth={1}
      borderColor='$outline'
    >
      <Text kind='strong'>{t('question')}</Text>
      <Text kind='caption' tone='muted'>
        {t('isFoundByNumberHelp')}
      </Text>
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
    </Column>
  )
}
