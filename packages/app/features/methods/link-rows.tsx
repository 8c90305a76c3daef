import { IconDisc, ListRow, RowsSkeleton, Text } from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { methodOptionsQuery } from './queries'
import { methodStrings } from './strings'

/** The ways to link a new method, as far as this server offers them. */
export function LinkRows(): ReactNode {
  const t = useStrings(methodStrings)
  const leading = <IconDisc of={Plus} tone='accent' />
  return (
    <Loaded query={useQuery(methodOptionsQuery)} skeleton={<RowsSkeleton count={2} />}>
      {(options) => (
        <>
          {options.some(({ kind }) => kind !== 'card') && (
            <ListRow
              title={t('addNumber')}
              titleLines={2}
              leading={leading}
              onPress={() => go('LinkNumber')}
            />
          )}
          {options.some(({ kind }) => kind === 'card') && (
            <ListRow
              title={t('addCard')}
              titleLines={2}
              leading={leading}
              onPress={() => go('LinkCard')}
            />
          )}
          {options.length === 0 && <Text tone='muted'>{t('noneOffered')}</Text>}
        </>
      )}
    </Loaded>
  )
}
