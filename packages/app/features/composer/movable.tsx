import { canvasSize, type Place } from '@snp/contract'
import { type ReactNode, useRef, useState } from 'react'
import { Pressable } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Sticker } from '../../components/posts/canvas'
import { useStrings } from '../../i18n/strings'
import { composerStrings } from './strings'

export interface Handling extends Place {
  /** How much a pinch has grown it. */
  growth: number
}

interface MovableProps {
  place: Place
  /** The points that one unit of the canvas takes. */
  unit: number
  label: string
  onPress(): void
  onDrop(handling: Handling): void
  children(growth: number): ReactNode
}

/** Near the middle, a sticker settles on it. */
const snapUnits = 10
const nudges: Record<string, Place> = {
  up: { x: 0, y: -80 },
  down: { x: 0, y: 80 },
  left: { x: -60, y: 0 },
  right: { x: 60, y: 0 },
}

function onCanvas(x: number, y: number): Place {
  const middle = canvasSize.width / 2
  const within = (value: number, most: number): number =>
    Math.round(Math.min(Math.max(value, 0), most))
  return {
    x: Math.abs(x - middle) < snapUnits ? middle : within(x, canvasSize.width),
    y: within(y, canvasSize.height),
  }
}

/** A sticker that a finger drags and two pinch. The draft is written only when they lift. */
export function Movable({
  place,
  unit,
  label,
  onPress,
  onDrop,
  children,
}: MovableProps): ReactNode {
  const t = useStrings(composerStrings)
  const [shown, setShown] = useState<Handling>()
  const held = useRef<Handling>(undefined)
  const grip = useRef({ x: 0, y: 0 })
  // A browser ends a drag with a click.
  const wasDragged = useRef(false)

  function hold(from: Place, change: Partial<Handling>): void {
    held.current = { ...onCanvas(from.x, from.y), growth: 1, ...held.current, ...change }
    wasDragged.current = true
    setShown(held.current)
  }

  function drop(): void {
    if (held.current) onDrop(held.current)
    held.current = undefined
    setShown(undefined)
  }

  function gestureAt(at: Place): ReturnType<typeof Gesture.Simultaneous> {
    // By the screen's own points, since the sticker is scaled and moves under the finger.
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        wasDragged.current = false
        grip.current = { x: absoluteX / unit - at.x, y: absoluteY / unit - at.y }
      })
      .onUpdate(({ absoluteX, absoluteY }) =>
        hold(at, onCanvas(absoluteX / unit - grip.current.x, absoluteY / unit - grip.current.y)),
      )
      .onEnd(drop)
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onUpdate(({ scale }) => hold(at, { growth: scale }))
      .onEnd(drop)
    return Gesture.Simultaneous(drag, pinch)
  }

  return (
    <Sticker place={shown ?? place}>
      {(at) => (
        <GestureDetector gesture={gestureAt(at)}>
          <Pressable
            role='button'
            aria-label={label}
            hitSlop={16}
            accessibilityActions={(['up', 'down', 'left', 'right'] as const).map((name) => ({
              name,
              label: t(`${name}Move`),
            }))}
            onAccessibilityAction={({ nativeEvent }) => {
              const by = nudges[nativeEvent.actionName]
              if (by) onDrop({ ...onCanvas(at.x + by.x, at.y + by.y), growth: 1 })
            }}
            onPress={() => {
              if (!wasDragged.current) onPress()
              wasDragged.current = false
            }}
          >
            {children(shown?.growth ?? 1)}
          </Pressable>
        </GestureDetector>
      )}
    </Sticker>
  )
}
