import AsyncStorage from '@react-native-async-storage/async-storage'
import { type Transaction, walletRoutes } from '@snp/contract'
import { showToast } from '@snp/ui'
import Wallet from 'lucide-react-native/icons/wallet'
import { useEffect } from 'react'
import { hearTransaction } from '../../data/transactions'
import { translate } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { isShowing } from '../../navigation/links'
import {
  call,
  isDefiniteRefusal,
  isRefusedWith,
  localFailure,
  messageOf,
} from '../../services/http'
import { useFrame } from '../../services/socket'
import { useIsOffline } from '../../stores/connection'
import { createMemberStore } from '../../stores/member-store'
import { useSession } from '../../stores/session'
import { summaryOf } from '../transaction/describe'
import { type Payment, submitPayment } from './payment'
import { paymentStrings } from './strings'

/**
 * A payment from before its request leaves until its outcome is known.
 * `unanswered`: no reply came. `unknown-to-server`: nor has the server seen it, so far.
 */
export interface Attempt {
  key: string
  payment: Payment
  state: 'sending' | 'unanswered' | 'unknown-to-server'
}

interface Attempts {
  isLoaded: boolean
  open: Attempt[]
  /** By key: the transaction's id, or null when the key was cancelled. */
  outcomes: Record<string, string | null>
  /** By key: the last definite refusal. The key itself stays free for another try. */
  refusals: Record<string, { payment: Payment; reason: string }>
}

const recheckMs = 4_000
/** Release 0.1.0 saved the same fields with no format number. A saved key must never be dropped. */
const savedFormat = 1

export const useAttempts = createMemberStore<Attempts>({
  isLoaded: false,
  open: [],
  outcomes: {},
  refusals: {},
})

/** Outside the member's own storage, because an unresolved key must outlast a sign-out. */
function storagePrefix(): string {
  return `attempts/${useSession.getState().session?.memberId}/`
}

function findOpen(key: string | null): Attempt | undefined {
  return useAttempts.getState().open.find((attempt) => attempt.key === key)
}

function mark(key: string, state: Attempt['state']): void {
  useAttempts.setState(({ open }) => ({
    open: open.map((attempt) => (attempt.key === key ? { ...attempt, state } : attempt)),
  }))
}

function forget(key: string): Promise<void> {
  useAttempts.setState(({ open }) => ({ open: open.filter((attempt) => attempt.key !== key) }))
  return AsyncStorage.removeItem(storagePrefix() + key)
}

function conclude(key: string, transaction: Transaction | null): Promise<void> {
  if (transaction) hearTransaction(transaction)
  useAttempts.setState(({ outcomes }) => ({
    outcomes: { ...outcomes, [key]: transaction?.id ?? null },
  }))
  return forget(key)
}

async function begin(key: string, payment: Payment): Promise<void> {
  useAttempts.setState(({ open }) => ({ open: [...open, { key, payment, state: 'sending' }] }))
  try {
    await AsyncStorage.setItem(
      storagePrefix() + key,
      JSON.stringify({ format: savedFormat, key, payment }),
    )
  } catch {
    await forget(key)
    throw localFailure(translate(paymentStrings, 'notSaved'))
  }
}

/**
 * Saves the payment, then asks for it. Rejects only when the server has definitely refused; any
 * other end shows in `useAttempts`. A key that once went unanswered stays open even after a
 * refusal, since its first request may still arrive.
 */
export async function pay(key: string, payment: Payment, pin = ''): Promise<void> {
  const earlier = findOpen(key)
  if (earlier?.state === 'sending') return
  if (!earlier) await begin(key, payment)
  try {
    await conclude(key, await submitPayment(earlier?.payment ?? payment, key, pin))
  } catch (error) {
    if (isRefusedWith(error, 'attempt_cancelled')) return conclude(key, null)
    if (!isDefiniteRefusal(error)) return mark(key, 'unanswered')
    if (earlier) throw error
    const refusal = { payment, reason: messageOf(error) }
    useAttempts.setState(({ refusals }) => ({ refusals: { ...refusals, [key]: refusal } }))
    await forget(key)
    throw error
  }
}

/** Closes the key on the server. If the payment got there first, that is the outcome. */
export async function cancelAttempt(key: string): Promise<void> {
  const { transaction } = await call(walletRoutes.cancelAttempt, { params: { key } })
  if (transaction)
    showToast({ text: translate(paymentStrings, 'tooLate'), icon: Wallet, tone: 'danger' })
  await conclude(key, transaction)
}

/** Shows the result of a payment whose reply was lost, or the member might pay a second time. */
function announce(transaction: Transaction): void {
  const { id } = transaction
  showToast({
    text: summaryOf(transaction),
    icon: Wallet,
    onPress: () => go('Transaction', { id }),
  })
}

async function check(key: string): Promise<void> {
  try {
    const transaction = await call(walletRoutes.attempt, { params: { key } })
    if (findOpen(key) && !isShowing(`attempts/${key}`)) announce(transaction)
    await conclude(key, transaction)
  } catch (error) {
    if (isRefusedWith(error, 'not_found')) mark(key, 'unknown-to-server')
  }
}

async function loadSaved(): Promise<void> {
  const prefix = storagePrefix()
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix))
  const saved = names.length > 0 ? await AsyncStorage.multiGet(names) : []
  const open = saved.map(
    ([, json]): Attempt => ({ ...JSON.parse(json ?? '{}'), state: 'unanswered' }),
  )
  if (prefix === storagePrefix()) useAttempts.setState({ isLoaded: true, open })
}

/** Finds out what became of every unanswered payment: at start, on reconnect, and until it knows. */
export function useAttemptChecks(): void {
  const isOffline = useIsOffline()
  const doubtfulKeys = useAttempts(({ open }) =>
    open.flatMap(({ key, state }) => (state === 'sending' ? [] : [key])).join(),
  )

  useEffect(() => void loadSaved(), [])

  useEffect(() => {
    if (isOffline || !doubtfulKeys) return
    const checkAll = (): unknown => doubtfulKeys.split(',').map(check)
    checkAll()
    const timer = setInterval(checkAll, recheckMs)
    return () => clearInterval(timer)
  }, [isOffline, doubtfulKeys])

  useFrame('txn.status', ({ transaction }) => {
    const attempt = findOpen(transaction.attemptKey)
    if (attempt) void conclude(attempt.key, transaction)
  })
}
