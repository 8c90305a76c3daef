import type { ReactNode } from 'react'
import { HelpPage } from '../../components/help-page'
import { goBack } from '../../navigation/go'

export function AccountHelpScreen(): ReactNode {
  return <HelpPage topic='locked_out' onBack={goBack} />
}
