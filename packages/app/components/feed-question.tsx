import { Column, Text } from '@snp/ui'
import type { ReactNode } from 'react'

interface FeedQuestionProps {
  title: string
  help: string
  /** The answers. */
  children: ReactNode
}

/** A card at the top of the feed, for what the service must ask a member once. */
export function FeedQuestion({ title, help, children }: FeedQuestionProps): ReactNode {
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
      <Text kind='strong'>{title}</Text>
      <Text kind='caption' tone='muted'>
        {help}
      </Text>
      {children}
    </Column>
  )
}
