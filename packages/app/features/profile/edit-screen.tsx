import { usePreventRemove } from '@react-navigation/native'
import { confirm } from '@snp/ui'
import { type ReactNode, useRef, useState } from 'react'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { refresh } from '../../provider/query/refresh'
import { peopleKey } from '../people/relations'
import { useMe } from './me'
import { ProfileForm } from './profile-form'
import { profileStrings } from './strings'

export function EditProfileScreen({ navigation }: RouteProps<'EditProfile'>): ReactNode {
  const t = useStrings(profileStrings)
  const common = useStrings(commonStrings)
  const [hasChanges, setHasChanges] = useState(false)
  const isSaved = useRef(false)

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = { title: t('editTitle'), body: t('discardBody'), action: t('discard') }
    if (isSaved.current || (await confirm({ ...question, isDestructive: true }))) {
      navigation.dispatch(data.action)
    }
  })

  function leave(): void {
    isSaved.current = true
    void refresh([peopleKey])
    goBack()
  }

  return (
    <ProfileForm
      me={useMe()}
      title={t('editTitle')}
      action={common('save')}
      onChanged={setHasChanges}
      onSaved={leave}
    />
  )
}
