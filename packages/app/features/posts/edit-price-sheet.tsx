import type { Post } from '@snp/contract'
import { Button, Column, SheetFrame } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { PriceField, readPrice } from '../../components/posts/price'
import { postStrings } from '../../components/posts/strings'
import { editPost, usePostLoading } from '../../data/posts'
import { commonStrings } from '../../i18n/common'
import { formatCount } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { messageOf } from '../../services/http'

function PriceForm({ post }: { post: Post }): ReactNode {
  const t = useStrings(postStrings)
  const common = useStrings(commonStrings)
  const [text, setText] = useState(post.price === null ? '' : formatCount(post.price))
  const saving = useMutation({ mutationFn: (price: number | null) => editPost(post.id, { price }) })
  const save = (price: number | null): void => saving.mutate(price, { onSuccess: goBack })
  const { price, error } = readPrice(text)
  return (
    <Column gap={12}>
      <PriceField
        text={text}
        onChange={setText}
        error={saving.error ? messageOf(saving.error) : undefined}
        autoFocus
      />
      <Button
        label={common('save')}
        isDisabled={Boolean(error)}
        isLoading={saving.isPending}
        onPress={() => save(price)}
      />
      {post.price !== null && (
        <Button
          label={t('removePrice')}
          kind='secondary'
          isDisabled={saving.isPending}
          onPress={() => save(null)}
        />
      )}
    </Column>
  )
}

export function EditPriceSheet({ route }: RouteProps<'EditPrice'>): ReactNode {
  const t = useStrings(postStrings)
  return (
    <SheetFrame label={t('price')} onClose={goBack}>
      <Loaded of={usePostLoading(route.params.id)}>{(post) => <PriceForm post={post} />}</Loaded>
    </SheetFrame>
  )
}
