import type { X509Certificate } from 'node:crypto'
import http, { type ClientRequest, type IncomingMessage, type RequestOptions } from 'node:http'
import https from 'node:https'
import { checkServerIdentity, createSecureContext } from 'node:tls'

/** Carries one request for axios, and knows whether any of it can have left. */
export interface Transport {
  hasConnected: boolean
  request(options: RequestOptions, onReply: (reply: IncomingMessage) => void): ClientRequest
}

/** A pinned certificate is proof enough by itself: a private gateway's seldom bears its name. */
function trustOnly(certificates: X509Certificate[]): https.AgentOptions {
  return {
    secureContext: createSecureContext({
      ca: certificates.map(String),
      allowPartialTrustChain: true,
    }),
    checkServerIdentity: (host, shown) =>
      certificates.some(({ raw }) => raw.equals(shown.raw))
        ? undefined
        : checkServerIdentity(host, shown),
  }
}

/**
 * Each call opens a new connection. If a reused one turned out to be closed, we could not tell
 * whether the payout had reached the operator.
 */
export function createConnector(trusted?: X509Certificate[]): () => Transport {
  const plain = { send: http.request, agent: new http.Agent(), opens: 'connect' }
  const agent = new https.Agent(trusted && trustOnly(trusted))
  const secure = { send: https.request, agent, opens: 'secureConnect' }
  return () => {
    const transport: Transport = {
      hasConnected: false,
      request(options, onReply) {
        const { send, agent, opens } = options.protocol === 'https:' ? secure : plain
        return send({ ...options, agent }, onReply).once('socket', (socket) => {
          transport.hasConnected = !socket.connecting
          socket.prependOnceListener(opens, () => {
            transport.hasConnected = true
          })
        })
      },
    }
    return transport
  }
}
