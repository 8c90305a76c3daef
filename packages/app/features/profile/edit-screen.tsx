import { usePreventRemove } from '@react-navigation/native'
import { confirm } from '@snp/ui'
import { type ReactNode, useRef, useState } from 'react'
import { ProfileForm } from '../../components/profile-form'
import { useMe } from '../../data/me'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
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
