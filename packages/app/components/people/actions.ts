import type { Person } from '@snp/contract'
import { confirm, type MenuItem } from '@snp/ui'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import {
  block,
  muteSwitches,
  relationWith,
  removeFollower,
  setFollowing,
} from '../../data/relations'
import { translate } from '../../i18n/strings'
import { showDone, showFailure } from '../../services/toasts'
import { peopleStrings } from './strings'

async function askThen(
  action: 'block' | 'removeFollower' | 'endFriendship' | 'leavePrivate',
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

export function askToUnfollow(
  person: Person,
  what: 'endFriendship' | 'leavePrivate',
): Promise<boolean> {
  return askThen(what, person, () => setFollowing(person.id, false))
}

/** For a menu: mutes the member's posts or stories, or brings them back. */
export function muteItem(
  { id, displayName: name }: Person,
  what: keyof typeof muteSwitches,
): MenuItem {
  const isMuted = relationWith(id)[what]
  const action = isMuted ? (`${what}Off` as const) : (`${what}On` as const)
  return {
    label: translate(peopleStrings, action),
    icon: isMuted ? Volume2 : VolumeX,
    async onPress() {
      await muteSwitches[what].set(id, !isMuted)
      if (relationWith(id)[what] !== isMuted)
        showDone(translate(peopleStrings, `${action}Done`, { name }))
    },
  }
}
