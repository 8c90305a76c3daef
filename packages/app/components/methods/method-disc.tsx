import { lookUp, type OperatorKind } from '@snp/contract'
import { type Glyph, IconDisc, type Tone } from '@snp/ui'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'

/** Members know an operator by its colour before they read its name. */
const operatorColors: Record<OperatorKind, { color: `#${string}`; tone: Tone }> = {
  mtn: { color: '#FFCC00', tone: 'onAccent' },
  moov: { color: '#0066B3', tone: 'onMedia' },
  orange: { color: '#FF7900', tone: 'onAccent' },
}

export function iconOfMethod(kind: string | undefined): Glyph {
  return kind === 'card' ? CreditCard : Smartphone
}

export function MethodDisc({ kind }: { kind: string }): ReactNode {
  return <IconDisc of={iconOfMethod(kind)} {...lookUp(operatorColors, kind)} />
}
