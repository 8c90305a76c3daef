import type { LinkedMethod } from '@snp/contract'
import { Column, confirm, EmptyState, IconButton, RowsSkeleton, SectionLabel } from '@snp/ui'
import Link from 'lucide-react-native/icons/link'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import { LinkRows } from '../../components/methods/link-rows'
import { labelOfLinked, MethodRow } from '../../components/methods/method-row'
import { methodStrings } from '../../components/methods/strings'
import { Page } from '../../components/page'
import { removeMethod, useMethods } from '../../data/methods'
import { useStrings } from '../../i18n/strings'
import { showFailure } from '../../services/toasts'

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
  const linked = useMethods()
  return (
    <Page title={t('title')} isMoney>
      <Loaded of={linked} skeleton={<RowsSkeleton count={2} />}>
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
      {linked.data && (
        <Column>
          <SectionLabel label={t('add')} />
          <LinkRows />
        </Column>
      )}
    </Page>
  )
}
