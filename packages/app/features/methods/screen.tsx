import type { LinkedMethod } from '@snp/contract'
import { Column, confirm, EmptyState, IconButton, RowsSkeleton, SectionLabel } from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import Link from 'lucide-react-native/icons/link'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { showFailure } from '../../components/toasts'
import { useStrings } from '../../i18n/strings'
import { LinkRows } from './link-rows'
import { labelOfLinked, MethodRow } from './method-row'
import { methodsQuery, removeMethod } from './queries'
import { methodStrings } from './strings'

function RemovableMethod({ method }: { method: LinkedMethod }): ReactNode {
  const t = useStrings(methodStrings)
  const title = t('removeNamed', { name: labelOfLinked(method) })

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title,
      body: t('removeHelp'),
      action: t('remove'),
      isDestructive: true,
    })
    if (isSure) await removeMethod(method.id).catch(showFailure)
  }

  return (
    <MethodRow
      method={method}
      action={<IconButton icon={Trash} tone='muted' label={title} onPress={remove} />}
    />
  )
}

export function MethodsScreen(): ReactNode {
  const t = useStrings(methodStrings)
  const query = useQuery(methodsQuery)
  return (
    <Page title={t('title')} isMoney>
      <Loaded query={query} skeleton={<RowsSkeleton count={2} />}>
        {(methods) =>
          methods.length === 0 ? (
            <EmptyState icon={Link} title={t('empty')} body={t('emptyHelp')} />
          ) : (
            <Column>
              <SectionLabel label={t('linked')} />
              {methods.map((method) => (
                <RemovableMethod key={method.id} method={method} />
              ))}
            </Column>
          )
        }
      </Loaded>
      {query.data && (
        <Column>
          <SectionLabel label={t('add')} />
          <LinkRows />
        </Column>
      )}
    </Page>
  )
}
