import { type Interest, interestIds, interestLabels } from '@snp/contract'
import { Column, Icon, Row, Text, Touch } from '@snp/ui'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { memo, type ReactNode } from 'react'
import { useLanguage } from '../../i18n/strings'
import { interestIcons } from '../people/interest-icons'

const gap = 6

const Face = memo(function Face({
  id,
  isSelected,
}: {
  id: Interest
  isSelected: boolean
}): ReactNode {
  const tone = isSelected ? 'accent' : 'color'
  return (
    <Column
      flexGrow={1}
      minHeight={76}
      paddingVertical={10}
      gap={6}
      alignItems='center'
      justifyContent='center'
      borderRadius={14}
      borderWidth={1}
      borderColor={isSelected ? '$accent' : '$outline'}
      backgroundColor={isSelected ? '$halo' : 'transparent'}
    >
      <Icon of={interestIcons[id]} size={28} tone={tone} />
      <Text
        kind='small'
        tone={tone}
        textAlign='center'
        maxWidth='100%'
        maxFontSizeMultiplier={1.25}
      >
        {interestLabels[id][useLanguage()]}
      </Text>
      {isSelected && (
        <Column position='absolute' top={6} right={6}>
          <Icon of={CircleCheck} size={16} tone='accent' />
        </Column>
      )}
    </Column>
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
