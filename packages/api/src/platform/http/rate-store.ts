import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit'
import { onNode } from '../node-limits'

interface ChildOptions {
  /** Empty for the limit on a socket's frames. */
  routeInfo?: { method?: string; url?: string }
}

function createStore(name: string): FastifyRateLimitStore {
  return {
    incr(key, done, windowMs, max) {
      onNode.count(`${name} ${key}`, windowMs, max).then((count) => done(null, count), done)
    },
    child(options) {
      const { routeInfo } = options as ChildOptions
      return createStore(`${routeInfo?.method} ${routeInfo?.url}`)
    },
  }
}

function openStore(): FastifyRateLimitStore {
  return createStore('')
}

/** Keeps the rate limiter's counts for the whole node. The limiter calls it with `new`. */
export const rateStore = openStore as unknown as FastifyRateLimitStoreCtor
