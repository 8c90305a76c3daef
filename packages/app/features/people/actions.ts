import { type Person, peopleRoutes } from '@snp/contract'
import { confirm } from '@snp/ui'
import { showDone, showFailure } from '../../components/toasts'
import { translate } from '../../i18n/strings'
import { refresh, refreshAll } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { useFrame } from '../../services/socket'
import { purgeMember } from './purge'
import { hearRelation, peopleKey } from './relations'
import { peopleStrings } from './strings'

async function hearBlock(id: string, isBlocked: boolean): Promise<void> {
  if (isBlocked) {
    await purgeMember(id)
    hearRelation(id, { isFollowing: false, followsYou: false })
  }
  refreshAll()
}

export function useLivePeople(): void {
  useFrame('relation.changed', ({ userId, isFollowing, followsYou }) =>
    hearRelation(userId, { isFollowing, followsYou }),
  )
  useFrame('block.changed', ({ userId, isBlocked }) => hearBlock(userId, isBlocked))
}

async function askThen(
  action: 'block' | 'removeFollower',
  { displayName: name }: Person,
  act: () => Promise<void>,
): Promise<boolean> {
  const label = translate(peopleStrings, action)
  const body = translate(peopleStrings, `${action}Body`, { name })
  if (!(await confirm({ title: name, body, action: label, isDestructive: true }))) return false
  try {
    await act()
    return true
  } catch (error) {
    showFailure(error)
    return false
  }
}

/** Asks first. True once the member is blocked and gone from every cache. */
export function blockMember(person: Person): Promise<boolean> {
  return askThen('block', person, async () => {
    await call(peopleRoutes.block, { params: { id: person.id } })
    await hearBlock(person.id, true)
    showDone(translate(peopleStrings, 'blocked', { name: person.displayName }))
  })
}

export async function unblockMember(id: string): Promise<void> {
  await call(peopleRoutes.unblock, { params: { id } })
  await hearBlock(id, false)
}

export function removeFollower(person: Person): Promise<boolean> {
  return askThen('removeFollower', person, async () => {
    await call(peopleRoutes.removeFollower, { params: { id: person.id } })
    hearRelation(person.id, { followsYou: false })
    await refresh([peopleKey, 'list'])
  })
}
