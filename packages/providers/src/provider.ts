import type {
  Country,
  Direction,
  FailureReason,
  Language,
  MethodKind,
  NextStep,
} from '@snp/contract'

/** One top-up or withdrawal, as a provider needs to know it. */
export interface Order {
  /** Ours: a UUID v4, committed before the first call. An adapter may shorten it one-to-one. */
  reference: string
  direction: Direction
  /** Whole XOF. */
  amount: number
  /** A mobile number in E.164, or a card's reusable token. */
  account: string
  /** Since the member asked for it. */
  ageSeconds: number
  language: Language
  /** As the member should read it in the operator's prompt. */
  serviceName: string
  callbackUrl: string
  /** Where a hosted page sends the member back. Arriving there proves nothing. */
  returnUrl: string
  /** What the member typed, when the provider's next step is a code. */
  code?: string
  /** What an earlier report asked us to keep, such as the provider's own id. Stored encrypted. */
  memo: Record<string, string>
}

export interface ReportFacts {
  /** The provider's id for it, shown on the receipt. */
  providerRef?: string
  memo?: Record<string, string>
  /** Another way in which a callback may name this order, such as a notification token. */
  callbackAlias?: string
  /** What the reply says it is about, where it says so. It must match before money is booked. */
  echo?: { reference?: string; amount?: number; currency?: string }
}

export interface Failure {
  state: 'failed'
  /** What the member is told. */
  reason: FailureReason
  /** The operator's own code or words, for support. It holds no number or secret. */
  cause?: string
  /** The service's own account is at fault: it has too little money, or its PIN was refused. */
  ourFault?: 'float' | 'pin'
  /** A top-up that is over for its member, but that the operator might yet confirm. */
  isProvisional?: boolean
}

export interface Silence {
  state: 'unknown'
  cause: string
}

/** `failed` means that the money has certainly not moved. Any doubt is `unknown`. */
export type Report = ReportFacts &
  (
    | { state: 'succeeded' }
    | Failure
    | { state: 'pending'; pageUrl?: string; opensApp?: true }
    | Silence
  )

export type Holder = { state: 'found'; name: string } | { state: 'missing' } | Silence

export type Balance = { state: 'known'; amount: number } | Silence

export interface CallbackRequest {
  /** What follows the provider's callback address, such as `notifications`. Often empty. */
  path: string
  headers: Record<string, string | string[] | undefined>
  query: Record<string, unknown>
  body: unknown
}

/** One visit to a card provider's hosted form. */
export type CardForm = Pick<Order, 'reference' | 'language' | 'returnUrl' | 'memo'>

export interface Card {
  /** Reusable: it is the `account` of later orders. */
  token: string
  brand: string
  last4: string
  holderName: string
}

/** A form that was left open or abandoned stays `pending`. */
export type CardFormReport =
  | { state: 'linked'; card: Card }
  | { state: 'failed'; reason: FailureReason }
  | { state: 'pending' }
  | Silence

export interface CardForms {
  open(
    form: CardForm,
  ): Promise<{ state: 'opened'; pageUrl: string; memo?: Record<string, string> } | Silence>
  check(form: CardForm): Promise<CardFormReport>
}

/** An operator in some countries. It knows wire formats only, and reports rather than throws. */
export interface Provider {
  /** Stable: it names the clearing account and the callback address. */
  id: string
  kind: MethodKind
  countries: readonly Country[]
  /** What a member does to approve a top-up. With `code`, `submit` waits until it is typed. */
  nextStep: NextStep['kind']
  canPayOut: boolean
  /** Known to refuse a repeated reference. Only then may an order be submitted twice. */
  refusesRepeats: boolean
  /** Payouts carry a PIN that a few wrong tries would block, so they are made one at a time. */
  hasPayoutPin?: boolean
  /** Whether the operator answers and takes our keys, by a call that moves no money. */
  probe?(direction: Direction): Promise<{ state: 'answered' } | Silence>
  /** What the service holds at the operator, for each account that it has a call for. */
  balances?: Partial<Record<Direction, () => Promise<Balance>>>
  /** Absent where the operator has no look-up. */
  lookUpHolder?(msisdn: string): Promise<Holder>
  /** Present on a card provider. */
  cardForms?: CardForms
  /** The same provider as one member meets it. The stand-in plays a part for each. */
  forMember?(memberId: string): Promise<Provider>
  submit(order: Order): Promise<Report>
  check(order: Order): Promise<Report>
  /** The reference or alias that a callback is about. It is a hint to `check`, nothing more. */
  readCallback(request: CallbackRequest): string | null
  /** For an operator that tests whether we refuse a callback without the agreed password. */
  admitsCallback?(request: CallbackRequest): boolean
}
