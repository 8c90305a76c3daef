import type { Country, FailureReason, Language, MethodKind, NextStep } from '@snp/contract'

/** One top-up or withdrawal, as a provider needs to know it. */
export interface Order {
  /** Ours: a UUID v4, committed before the first call. An adapter may shorten it one-to-one. */
  reference: string
  direction: 'collect' | 'payout'
  /** Whole XOF. */
  amount: number
  /** A mobile number in E.164, or a card's reusable token. */
  account: string
  language: Language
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

/** `failed` means that the money certainly did not move. Any doubt is `unknown`. */
export type Report = ReportFacts &
  (
    | { state: 'succeeded' }
    | { state: 'failed'; reason: FailureReason }
    | { state: 'pending'; pageUrl?: string }
    | { state: 'unknown'; cause: string }
  )

export type Holder =
  { state: 'found'; name: string } | { state: 'missing' } | { state: 'unknown'; cause: string }

export interface CallbackRequest {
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
  | { state: 'unknown'; cause: string }

export interface CardForms {
  open(
    form: CardForm,
  ): Promise<
    | { state: 'opened'; pageUrl: string; memo?: Record<string, string> }
    | { state: 'unknown'; cause: string }
  >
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
}
