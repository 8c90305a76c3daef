import type { Person } from '@snp/contract'
import { Button, IconButton, Row } from '@snp/ui'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { requestAnswers } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { peopleStrings } from './strings'

/** Accept and Decline, for a member who asks to follow. */
export function RequestAnswer({
  person: { id, displayName: name },
}: {
  person: Person
}): ReactNode {
  const t = useStrings(peopleStrings)
  const answer = requestAnswers.useWish(id)
  return (
    <Row>
      <Button
        label={t('accept')}
        spokenLabel={t('withName', { action: t('accept'), name })}
        kind='soft'
        isSmall
        isLoading={answer === true}
        isDisabled={answer === false}
        onPress={() => requestAnswers.set(id, true)}
      />
      <IconButton
        icon={X}
        tone='muted'
        label={t('withName', { action: t('decline'), name })}
        isDisabled={answer !== undefined}
        onPress={() => requestAnswers.set(id, false)}
      />
    </Row>
  )
}
