import { memberRoutes } from '@snp/contract'
import { Notice, Text } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { AskPin } from '../../components/pin/ask-pin'
import { NewPin } from '../../components/pin/new-pin'
import { useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { call, isDefiniteRefusal } from '../../services/http'
import { showDone } from '../../services/toasts'
import { settingsStrings } from './strings'

/** The current PIN is asked last, so that mistyping it does not mean typing the new one again. */
export function ChangePinScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const [newPin, setNewPin] = useState<string | null>(null)
  const [isUnsure, setIsUnsure] = useState(false)

  async function change(currentPin: string, pin: string): Promise<void> {
    await call(memberRoutes.changePin, { body: { currentPin, pin } }).catch((error: unknown) => {
      if (!isDefiniteRefusal(error)) setIsUnsure(true)
      throw error
    })
    goBack()
    showDone(t('pinChanged'))
  }

  return (
    <Page title={t('changePin')}>
      {isUnsure && <Notice icon={CircleAlert} text={t('changeUnsure')} />}
      {newPin ? (
        <AskPin prompt={t('currentPin')} onPin={(currentPin) => change(currentPin, newPin)} />
      ) : (
        <>
          <Text tone='muted' textAlign='center'>
            {t('newPinFirst')}
          </Text>
          <NewPin onComplete={setNewPin} />
        </>
      )}
    </Page>
  )
}
