import { zodResolver } from '@hookform/resolvers/zod'
import {
  describeError,
  type Interest,
  interestIds,
  interestLabels,
  type Me,
  profileFormSchema,
  profileLimits,
} from '@snp/contract'
import { Button, Chip, Column, ErrorText, Row, SectionLabel, Text } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import { type ReactNode, useEffect } from 'react'
import { useController, useForm, useWatch } from 'react-hook-form'
import { createProfile, editProfile } from '../../data/me'
import { defineStrings, useLanguage, useStrings } from '../../i18n/strings'
import { isRefusedWith, messageOf } from '../../services/http'
import { describeFieldError, FormField } from '../form-field'
import { Page, type PageProps } from '../page'
import { useAvatarDraft } from './avatar-draft'
import { AvatarField } from './avatar-field'
import { useIsHandleFree } from './handle-check'

const strings = defineStrings('profile-form', {
  name: { en: 'Name', fr: 'Nom' },
  handle: { en: 'Handle', fr: 'Pseudo' },
  handleHint: {
    en: 'People find and pay you by it.',
    fr: 'Il sert à vous trouver et à vous payer.',
  },
  handleFree: { en: 'This handle is free.', fr: 'Ce pseudo est disponible.' },
  bio: { en: 'Bio', fr: 'Bio' },
  interests: { en: 'Interests: pick at least {min}', fr: 'Centres d’intérêt : au moins {min}' },
})

interface ProfileFormProps extends Omit<PageProps, 'children' | 'footer'> {
  me: Me
  action: string
  onChanged?(hasChanges: boolean): void
  onSaved?(): void
}

/** The whole screen for making or editing one's profile. */
export function ProfileForm({
  me,
  action,
  onChanged,
  onSaved,
  ...page
}: ProfileFormProps): ReactNode {
  const t = useStrings(strings)
  const language = useLanguage()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    // A field that the member has not touched follows an edit made on another device.
    resetOptions: { keepDirtyValues: true },
    values: {
      handle: me.handle,
      displayName: me.displayName,
      bio: me.bio,
      interests: me.interests,
    },
    mode: 'onTouched',
  })
  const { field: interests } = useController({ control, name: 'interests' })
  const { errors, dirtyFields, isSubmitting } = formState
  const [name, handle] = useWatch({ control, name: ['displayName', 'handle'] })
  const isHandleFree = useIsHandleFree(handle, me.handle)
  const avatar = useAvatarDraft()
  const hasChanges = Object.keys(dirtyFields).length > 0 || avatar.uri !== undefined
  useEffect(() => onChanged?.(hasChanges), [hasChanges, onChanged])

  const save = handleSubmit(async (fields) => {
    try {
      const avatarKey = await avatar.upload()
      const changed = Object.entries(fields).filter(([name]) => name in dirtyFields)
      if (me.hasProfile) await editProfile({ ...Object.fromEntries(changed), avatarKey })
      else await createProfile({ ...fields, avatarKey })
      onSaved?.()
    } catch (error) {
      setError(isRefusedWith(error, 'handle_taken') ? 'handle' : 'root', {
        type: 'server',
        message: messageOf(error),
      })
    }
  })

  function toggle(interest: Interest): void {
    const others = interests.value.filter((each) => each !== interest)
    interests.onChange(others.length < interests.value.length ? others : [...others, interest])
  }

  return (
    <Page
      {...page}
      footer={
        <>
          <ErrorText isCentred>{describeFieldError(errors.root ?? errors.interests)}</ErrorText>
          <Button label={action} isLoading={isSubmitting} onPress={save} />
        </>
      }
    >
      <AvatarField
        me={me}
        name={name}
        uri={avatar.uri}
        progress={avatar.progress}
        onChange={avatar.choose}
      />
      <FormField
        control={control}
        name='displayName'
        label={t('name')}
        autoComplete='name'
        autoCapitalize='words'
      />
      <FormField
        control={control}
        name='handle'
        label={t('handle')}
        hint={t(isHandleFree ? 'handleFree' : 'handleHint')}
        error={isHandleFree === false ? describeError('handle_taken', language) : undefined}
        leading={<Text tone='muted'>@</Text>}
        autoCapitalize='none'
        autoCorrect={false}
      />
      <FormField
        control={control}
        name='bio'
        label={t('bio')}
        maxCharacters={profileLimits.bio}
        multiline
      />
      <Column>
        <SectionLabel label={t('interests', { min: profileLimits.minInterests })} />
        <Row flexWrap='wrap' columnGap={8}>
          {interestIds.map((id) => {
            const isSelected = interests.value.includes(id)
            return (
              <Chip
                key={id}
                role='checkbox'
                label={interestLabels[id][language]}
                icon={isSelected ? Check : undefined}
                isSelected={isSelected}
                onPress={() => toggle(id)}
              />
            )
          })}
        </Row>
      </Column>
    </Page>
  )
}
