import { type Interest, interestLabels } from '@snp/contract'
import { Chip, ChipStrip } from '@snp/ui'
import type { ReactNode } from 'react'
import { useLanguage } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { interestHues } from './interest-hues'
import { interestIcons } from './interest-icons'

interface InterestLinksProps {
  /** Interests shared with the viewer, which come first in their colours. */
  shared: Interest[]
  others: Interest[]
}

/** One line of interests, each of which opens its page. */
export function InterestLinks({ shared, others }: InterestLinksProps): ReactNode {
  const language = useLanguage()
  return (
    <ChipStrip>
      {[...new Set([...shared, ...others])].map((interest) => (
        <Chip
          key={interest}
          label={interestLabels[interest][language]}
          icon={interestIcons[interest]}
          hue={shared.includes(interest) ? interestHues[interest] : undefined}
          onPress={() => go('Interest', { interest })}
        />
      ))}
    </ChipStrip>
  )
}
