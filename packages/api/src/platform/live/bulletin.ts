import { constants, deflateRawSync, inflateRawSync } from 'node:zlib'
import type { Vault } from '../vault'
import type { LiveEvent } from './bus'
import type { PresenceNews } from './presence'

/** What one node tells the others. With no events, it only says that the node is alive. */
export interface Bulletin {
  nodeId: string
  events: LiveEvent[]
  /** Since its last bulletin, the node had events that it did not send. */
  hasSkipped: boolean
  isLeaving: boolean
  /** It went to one node, and holds only events. */
  isDirect?: boolean
  presence?: PresenceNews
  /** The nodes that are asked to list everyone connected to them. */
  asked?: string[]
}

/** Encrypted, since frames hold notes and messages, and any database user can LISTEN. */
export function sealBulletin(vault: Vault, bulletin: Bulletin): string {
  const packed = deflateRawSync(JSON.stringify(bulletin), { level: constants.Z_BEST_SPEED })
  return vault.seal(packed.toString('base64'))
}

export function openBulletin(vault: Vault, sealed: string): Bulletin {
  return JSON.parse(inflateRawSync(Buffer.from(vault.open(sealed), 'base64')).toString())
}
