import { type Interest, interestIds, interestLabels } from '@snp/contract'
import { IconDisc, Row, Tile, Touch } from '@snp/ui'
import { memo, type ReactNode } from 'react'
import { useLanguage } from '../../i18n/strings'
import { interestHues } from '../people/interest-hues'
import { interestIcons } from '../people/interest-icons'

const gap = 6

const Face = memo(function Face({
  id,
  isSelected,
}: {
  id: Interest
  isSelected: boolean
}): ReactNode {
  return (
    <Tile label={interestLabels[id][useLanguage()]} isSelected={isSelected}>
      <IconDisc of={interestIcons[id]} size={40} color={interestHues[id]} />
    </Tile>
  )
})

interface InterestsFieldProps {
  value: Interest[]
  onChange(interests: Interest[]): void
}

export function InterestsField({ value, onChange }: InterestsFieldProps): ReactNode {
  return (
    <Row flexWrap='wrap' alignItems='stretch' marginHorizontal={-gap / 2}>
      {interestIds.map((id) => {
        const isSelected = value.includes(id)
        return (
          <Touch
            key={id}
            role='checkbox'
            aria-checked={isSelected}
            style={{ width: '33.33%', padding: gap / 2 }}
            onPress={() =>
              onChange(isSelected ? value.filter((each) => each !== id) : [...value, id])
            }
          >
            <Face id={id} isSelected={isSelected} />
          </Touch>
        )
      })}
    </Row>
  )
}
