import { zodResolver } from '@hookform/resolvers/zod'
import { type Post, postLimits, postRoutes } from '@snp/contract'
import { Button, Column, confirm, SheetFrame } from '@snp/ui'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { FormField } from '../../components/form-field'
import { Loaded } from '../../components/loaded'
import { useMentionChoices } from '../../components/posts/mention-choices'
import { postStrings } from '../../components/posts/strings'
import { editPost, usePostLoading } from '../../data/posts'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { messageOf } from '../../services/http'

function CaptionForm({ post }: { post: Post }): ReactNode {
  const t = useStrings(postStrings)
  const common = useStrings(commonStrings)
  const { control, handleSubmit, setError, setValue, watch, formState } = useForm({
    resolver: zodResolver(postRoutes.editCaption.body),
    // Until the member types, the field follows an edit made on another device.
    values: { caption: post.caption },
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  })
  const { isDirty, isSubmitting } = formState

  const { choices } = useMentionChoices(watch('caption'), (caption) =>
    setValue('caption', caption, { shouldDirty: true, shouldValidate: true }),
  )

  const save = handleSubmit(async (body) => {
    if (!isDirty) return goBack()
    await editPost(post.id, body).then(goBack, (error) =>
      setError('caption', { type: 'server', message: messageOf(error) }),
    )
  })

  async function close(): Promise<void> {
    const question = { title: t('discardTitle'), body: t('discardBody'), action: t('discard') }
    if (!isDirty || (await confirm({ ...question, isDestructive: true }))) goBack()
  }

  return (
    <SheetFrame label={t('editCaption')} isSticky={isDirty} onClose={close}>
      <Column gap={16}>
        <FormField
          control={control}
          name='caption'
          label={t('caption')}
          maxCharacters={postLimits.caption}
          multiline
          isLarge
          autoFocus
          style={{ height: 140 }}
        />
        {choices}
        <Button label={common('save')} isLoading={isSubmitting} onPress={save} />
      </Column>
    </SheetFrame>
  )
}

export function EditCaptionSheet({ route }: RouteProps<'EditCaption'>): ReactNode {
  const t = useStrings(postStrings)
  const post = usePostLoading(route.params.id)
  if (post.data) return <CaptionForm post={post.data} />
  return (
    <SheetFrame label={t('editCaption')} onClose={goBack}>
      <Loaded of={post}>{() => null}</Loaded>
    </SheetFrame>
  )
}
