import type { Transaction } from '@snp/contract'
import type { Deps } from '../../platform/deps'
import { keepRefusal } from '../../platform/refusal'
import { createGroupCommit } from '../ledger/group-commit'
import { writeBooks } from '../ledger/write'
import { bookSend, findSendReplay, readSendFacts, type SendFacts, type SendRequest } from './decide'
import type { ReadOffers } from './for-post'

function walletsOf({ userId, recipientId }: SendRequest): string[] {
  return [userId, recipientId]
}

/** Sends money. Concurrent sends share a commit, and a wallet's are decided in the order they came. */
export function createSender(
  deps: Deps,
  readOffers?: ReadOffers,
): (request: SendRequest) => Promise<Transaction> {
  return createGroupCommit(walletsOf, (requests, memberIds) =>
    writeBooks(
      deps,
      memberIds,
      (books, facts: SendFacts) =>
        requests.map((request) => {
          try {
            return findSendReplay(books, facts, request) ?? bookSend(books, facts, request)
          } catch (error) {
            return keepRefusal(error)
          }
        }),
      (tx) => readSendFacts(tx, requests, readOffers),
    ),
  )
}
