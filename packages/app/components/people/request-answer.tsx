import type { Person } from '@snp/contract'
import { Button, IconButton, Row, useAppWidth } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { requestAnswers } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { peopleStrings } from './strings'

/** Below this width a worded button would leave too little room for a first name. */
const labelledFromWidth = 360

/** Accept and Decline, for a member who asks to follow. */
export function RequestAnswer({
  person: { id, displayName: name },
}: {
  person: Person
}): ReactNode {
  const t = useStrings(peopleStrings)
  const answer = requestAnswers.useWish(id)
  const spokenLabel = t('withName', { action: t('accept'), name })
  const accept = (): Promise<void> => requestAnswers.set(id, true)
  return (
    <Row>
      {useAppWidth() < labelledFromWidth ? (
        <IconButton
          icon={Check}
          isSoft
          label={spokenLabel}
          isDisabled={answer !== undefined}
          onPress={accept}
        />
      ) : (
        <Button
          label={t('accept')}
          spokenLabel={spokenLabel}
          kind='soft'
          isSmall
          isLoading={answer === true}
          isDisabled={answer === false}
          onPress={accept}
        />
      )}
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
