import type { Transaction } from '@snp/contract'
import type { Deps } from '../core/deps'
import { keepRefusal } from '../core/refusal'
import { createGroupCommit } from '../ledger/group-commit'
import { commitBooks } from '../ledger/write'
import { bookSend, findSendReplay, readSendFacts, type SendRequest } from './decide'

/** Sends money. Concurrent sends share one commit, and each is decided in the order it came. */
export function createSender(deps: Deps): (request: SendRequest) => Promise<Transaction> {
  return createGroupCommit((requests: SendRequest[]) => {
    const memberIds = new Set(requests.flatMap(({ userId, recipientId }) => [userId, recipientId]))
    return commitBooks(deps, [...memberIds], async (books) => {
      const facts = await readSendFacts(books, requests)
      return requests.map((request) => {
        try {
          return findSendReplay(facts, request) ?? bookSend(books, facts, request)
        } catch (error) {
          return keepRefusal(error)
        }
      })
    })
  })
}
