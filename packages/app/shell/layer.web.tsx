import type { ReactNode } from 'react'
import type { LayerProps } from './layer'

/** Unlike `display: none`, this keeps a hidden screen's styles and layout for its return. */
export function Layer({ isHidden, children }: LayerProps): ReactNode {
  return (
    <div
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        display: 'flex',
        flexDirection: 'column',
        contain: 'strict',
        contentVisibility: isHidden ? 'hidden' : 'visible',
      }}
    >
      {children}
    </div>
  )
}
