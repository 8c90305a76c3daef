import { Button, Column, Cover, IconButton, Row, Text } from '@snp/ui'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HostedPage } from '../../components/hosted-page'
import { transactionStrings } from '../../components/transaction/strings'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'

/** Not in a sheet, which makes room for the keyboard only when one of its own fields has it. */
export function ProviderPage({ url, title }: { url: string; title: string }): ReactNode {
  const t = useStrings(transactionStrings)
  const common = useStrings(commonStrings)
  const safe = useSafeAreaInsets()
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)
  return (
    <>
      <Button label={t('openPage')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Cover label={title} onClose={close}>
          <Column flex={1} paddingTop={safe.top} paddingBottom={safe.bottom}>
            <Row paddingLeft={16} paddingRight={6} paddingVertical={4}>
              <Text role='heading' aria-level={2} kind='strong' numberOfLines={1} flex={1}>
                {title}
              </Text>
              <IconButton icon={X} label={common('close')} onPress={close} />
            </Row>
            <HostedPage url={url} title={title} onReturn={close} />
          </Column>
        </Cover>
      )}
    </>
  )
}
