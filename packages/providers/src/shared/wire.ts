import axios, { type AxiosRequestConfig, isAxiosError } from 'axios'
import { createConnector } from './connection'
import { fault } from './fault'
import type { ConnectionSettings } from './settings'

export interface WireOptions {
  log: Record<'debug' | 'warn', (fields: object, message: string) => void>
  /** Starts the time limit of one whole call, from connecting to the last byte. */
  startDeadline(timeoutMs: number): AbortSignal
}

export interface Call
  extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'auth'> {
  /** Names the call in logs, which hold no address, header or body: those carry secrets. */
  operation: string
  headers?: Record<string, string>
  timeoutMs?: number
}

export interface Reply {
  operation: string
  status: number
  text: string
}

/** Makes one call, once. Any HTTP status is a reply; no reply is a fault. */
export type Wire = (call: Call) => Promise<Reply>

export const timeoutsMs = {
  usual: 20_000,
  /** A member is waiting on the sign-in screen. */
  sms: 8_000,
  /** For an order that may be answered only once the member has dealt with the USSD prompt. */
  prompt: 110_000,
}

const maxReplyBytes = 1024 * 1024

const http = axios.create({
  responseType: 'text',
  validateStatus: null,
  maxContentLength: maxReplyBytes,
  // A redirect would repeat a payment, with its credentials, at an address that nobody set.
  maxRedirects: 0,
  proxy: false,
})

export function createWire(
  peer: string,
  { log, startDeadline }: WireOptions,
  { CA_FILE }: ConnectionSettings = {},
): Wire {
  const connect = createConnector(CA_FILE)
  return async ({ operation, timeoutMs = timeoutsMs.usual, ...request }) => {
    const signal = startDeadline(timeoutMs)
    const transport = connect()
    try {
      const { status, data } = await http.request<string>({ ...request, signal, transport })
      log[status >= 500 ? 'warn' : 'debug']({ peer, operation, status }, 'call answered')
      return { operation, status, text: data }
    } catch (error) {
      const code = signal.aborted ? 'timed out' : (isAxiosError(error) && error.code) || 'no reply'
      log.warn({ peer, operation, code }, 'call failed')
      throw fault(`${operation}: ${code}`, { isUnsent: !transport.hasConnected })
    }
  }
}
