import { Bone, Column, Row, Skeleton } from '@snp/ui'
import type { ReactNode } from 'react'

export function PostSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={12} paddingTop={8}>
        <Row gap={12}>
          <Bone width={38} height={38} radius={19} />
          <Bone width='45%' height={14} />
        </Row>
        <Bone height={340} radius={18} />
        <Bone width='70%' height={14} />
      </Column>
    </Skeleton>
  )
}
