import { Button, Column, palettes, Text } from '@snp/ui'
import Download from 'lucide-react-native/icons/download'
import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'
import type { CodeTerms } from '../../components/payment/pay-link'
import { useService } from '../../data/service'
import { useStrings } from '../../i18n/strings'
import { sharePicture } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { PayCode } from './pay-code'
import { getPaidStrings } from './strings'

const { background, color, muted } = palettes.light

/** The code as a picture to print, with the button that saves it. */
export function Poster({ terms }: { terms: CodeTerms }): ReactNode {
  const t = useStrings(getPaidStrings)
  const service = useService()
  const paper = useRef<View>(null)
  return (
    <Column gap={12}>
      <View
        ref={paper}
        collapsable={false}
        style={{ backgroundColor: background, padding: 16, gap: 4 }}
      >
        <Text kind='title' textAlign='center' color={color}>
          {t('posterTitle')}
        </Text>
        <PayCode terms={terms} isOnPaper />
        {service && (
          <Text kind='caption' textAlign='center' color={muted} paddingTop={6}>
            {t('posterHelp', { service: service.name })}
          </Text>
        )}
      </View>
      <Button
        label={t('savePoster')}
        icon={Download}
        onPress={() => sharePicture(paper, `${t('posterFile')}.png`).catch(showFailure)}
      />
    </Column>
  )
}
