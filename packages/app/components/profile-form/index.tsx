import { zodResolver } from '@hookform/resolvers/zod'
import { describeError, type Me, profileFormSchema, profileLimits } from '@snp/contract'
import { Button, Column, ErrorText, SectionLabel, Text } from '@snp/ui'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useController, useForm, useWatch } from 'react-hook-form'
import { createProfile, editProfile } from '../../data/me'
import { defineStrings, useLanguage, useStrings } from '../../i18n/strings'
import { isRefusedWith, messageOf } from '../../services/http'
import { createMemberStore } from '../../stores/member-store'
import { describeFieldError, FormField } from '../form-field'
import { Page, type PageProps } from '../page'
import { useAvatarDraft } from './avatar-draft'
import { AvatarField } from './avatar-field'
import { useIsHandleFree, useSuggestedHandle } from './handle-check'
import { InterestsField } from './interests-field'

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

/** What a newcomer has typed, so that a reload, a browser's Back or a restart loses none of it. */
const useFirstDraft = createMemberStore<{
  fields?: Pick<Me, 'handle' | 'displayName' | 'bio' | 'interests'>
}>({}, 'profile-draft')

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
  const isNew = !me.hasProfile
  const [draft] = useState(isNew ? useFirstDraft.getState().fields : undefined)
  const { control, handleSubmit, setError, getValues, setValue, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    // A field that the member has not touched follows an edit made on another device.
    resetOptions: { keepDirtyValues: true },
    values: {
      handle: me.handle,
      displayName: me.displayName,
      bio: me.bio,
      interests: me.interests,
      ...draft,
    },
    mode: 'onTouched',
  })
  const { field: interests } = useController({ control, name: 'interests' })
  const { errors, dirtyFields, isSubmitting } = formState
  const [name, handle, bio = ''] = useWatch({ control, name: ['displayName', 'handle', 'bio'] })
  const suggestedHandle = useSuggestedHandle(name, isNew)
  const lastSuggested = useRef('')
  const isHandleFree = useIsHandleFree(handle, me.handle)
  const avatar = useAvatarDraft()
  const hasChanges = Object.keys(dirtyFields).length > 0 || avatar.uri !== undefined
  useEffect(() => onChanged?.(hasChanges), [hasChanges, onChanged])

  useEffect(() => {
    // A handle that the member typed is never replaced.
    if (!suggestedHandle || !['', lastSuggested.current].includes(getValues('handle'))) return
    lastSuggested.current = suggestedHandle
    setValue('handle', suggestedHandle, { shouldDirty: true, shouldValidate: true })
  }, [suggestedHandle, getValues, setValue])

  useEffect(() => {
    if (isNew)
      useFirstDraft.setState({
        fields: { handle, displayName: name, bio, interests: interests.value },
      })
  }, [isNew, handle, name, bio, interests.value])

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
        <InterestsField value={interests.value} onChange={interests.onChange} />
      </Column>
    </Page>
  )
}
