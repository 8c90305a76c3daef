import { onNode } from '../../platform/node-limits'
import type { Queue } from '../../platform/turns'

const allFiles: Queue = { name: 'files', atOnce: 500, maxLength: 500 }
const maxForMember = 30

/** A member's files are converted one after another, so that nobody can fill the lanes. */
export function inMembersTurn<Result>(
  memberId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const own: Queue = { name: `files of ${memberId}`, atOnce: 1, maxLength: maxForMember }
  return onNode.inTurn(allFiles, () => onNode.inTurn(own, work))
}
