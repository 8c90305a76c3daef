import type { ReactNode } from 'react'

export interface LayerProps {
  isHidden: boolean
  children: ReactNode
}

/** A screen among others. A phone's own navigation stops drawing those that are out of sight. */
export function Layer({ children }: LayerProps): ReactNode {
  return children
}
