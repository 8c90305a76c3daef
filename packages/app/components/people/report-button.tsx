import { Button } from '@snp/ui'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { peopleStrings } from './strings'

/** Takes an id or `@handle`. It works across a block, where no profile or menu is left. */
export function ReportButton({ member }: { member: string }): ReactNode {
  const t = useStrings(peopleStrings)
  const report = (): void => go('Report', { targetType: 'user', targetId: member.toLowerCase() })
  return <Button label={t('report')} kind='link' isSmall onPress={report} />
}
