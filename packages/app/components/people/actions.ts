import type { Person } from '@snp/contract'
import { confirm } from '@snp/ui'
import { block, removeFollower } from '../../data/relations'
import { translate } from '../../i18n/strings'
import { showDone, showFailure } from '../../services/toasts'
import { peopleStrings } from './strings'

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

/** Asks first. True once the member is blocked. */
export function blockMember(person: Person): Promise<boolean> {
  return askThen('block', person, async () => {
    await block(person.id)
    showDone(translate(peopleStrings, 'blocked', { name: person.displayName }))
  })
}

export function askToRemoveFollower(person: Person): Promise<boolean> {
  return askThen('removeFollower', person, () => removeFollower(person.id))
}
