import { IconDisc, ListRow, RowsSkeleton, Text } from '@snp/ui'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useMethodOptions } from '../../data/methods'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { Loaded } from '../loaded'
import { methodStrings } from './strings'

/** The ways to link a new method, as far as this server offers them. */
export function LinkRows(): ReactNode {
  const t = useStrings(methodStrings)
  const leading = <IconDisc of={Plus} tone='accent' />
  return (
    <Loaded of={useMethodOptions()} skeleton={<RowsSkeleton count={2} />}>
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
