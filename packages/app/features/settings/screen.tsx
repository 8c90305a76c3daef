import { accountRoutes, formatPhone, linkOfContact } from '@snp/contract'
import {
  Column,
  confirm,
  type Glyph,
  Icon,
  IconDisc,
  ListRow,
  SectionLabel,
  type Tone,
} from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Download from 'lucide-react-native/icons/download'
import EyeOff from 'lucide-react-native/icons/eye-off'
import FileText from 'lucide-react-native/icons/file-text'
import Headset from 'lucide-react-native/icons/headset'
import KeyRound from 'lucide-react-native/icons/key-round'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useAccountNotice } from '../../components/account-notice'
import { Page } from '../../components/page'
import { StaySignedIn } from '../../components/stay-signed-in'
import { useMe } from '../../data/me'
import { useService } from '../../data/service'
import { signOut } from '../../data/session'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { call } from '../../services/http'
import { openLink } from '../../services/open-link'
import { shareJson } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { AlertToggles } from './alert-toggles'
import { Appearance } from './appearance'
import { DataSaver } from './data-saver'
import { settingsStrings } from './strings'

interface EntryProps {
  icon: Glyph
  title: string
  detail?: string
  tone?: Tone
  onPress(): unknown
}

function Entry({ icon, ...row }: EntryProps): ReactNode {
  return (
    <ListRow
      {...row}
      titleLines={2}
      leading={<IconDisc of={icon} size={36} tone={row.tone ?? 'accent'} />}
      trailing={<Icon of={ChevronRight} size={18} tone='muted' />}
    />
  )
}

function About(): ReactNode {
  const t = useStrings(settingsStrings)
  const service = useService()
  if (!service) return null
  const { name, termsUrl, privacyUrl, supportContact } = service
  return (
    <Column>
      <SectionLabel label={t('about', { service: name })} />
      <Entry
        icon={Mail}
        title={t('contact')}
        detail={supportContact}
        onPress={() => openLink(linkOfContact(supportContact))}
      />
      <Entry icon={FileText} title={t('terms')} onPress={() => openLink(termsUrl)} />
      <Entry icon={ShieldCheck} title={t('privacyNotice')} onPress={() => openLink(privacyUrl)} />
    </Column>
  )
}

async function saveDataCopy(): Promise<void> {
  // It is a JSON file, so it arrives parsed.
  const copy: unknown = await call(accountRoutes.copyOfData)
  await shareJson(JSON.stringify(copy, null, 1), 'snp-data.json')
}

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const common = useStrings(commonStrings)
  const me = useMe()
  const copy = useMutation({ mutationFn: saveDataCopy, onError: showFailure })

  async function askToSignOut(): Promise<void> {
    const title = common('signOut')
    if (
      await confirm({
        title,
        body: t(me.phone ? 'signOutBody' : 'signOutWithoutNumber'),
        action: title,
      })
    )
      await signOut()
  }

  return (
    <Page title={t('title')} pinned={useAccountNotice()}>
      <Appearance />
      <Column>
        <SectionLabel label={t('security')} />
        <Entry icon={CreditCard} title={t('methods')} onPress={() => go('Methods')} />
        <Entry icon={KeyRound} title={t('changePin')} onPress={() => go('ChangePin')} />
        <Entry icon={LifeBuoy} title={t('forgotPin')} onPress={() => go('ForgotPin')} />
        <Entry
          icon={Phone}
          title={t('changeNumber')}
          detail={formatPhone(me.phone) || t('noNumber')}
          onPress={() => go('ChangeNumber')}
        />
        <Entry icon={Smartphone} title={t('devices')} onPress={() => go('Devices')} />
        <Entry icon={EyeOff} title={t('privacy')} onPress={() => go('Privacy')} />
        <Entry icon={Ban} title={t('blocked')} onPress={() => go('Blocked')} />
      </Column>
      <Column>
        <SectionLabel label={t('notifications')} />
        <AlertToggles />
      </Column>
      <DataSaver />
      <About />
      <Column>
        <SectionLabel label={t('account')} />
        <StaySignedIn />
        <Entry icon={Headset} title={t('help')} onPress={() => go('AccountHelp')} />
        <Entry
          icon={Download}
          title={t('dataCopy')}
          detail={copy.isPending ? t('preparing') : undefined}
          onPress={() => copy.isPending || copy.mutate()}
        />
        <Entry icon={LogOut} title={common('signOut')} onPress={askToSignOut} />
        <Entry
          icon={Trash}
          title={t('deleteAccount')}
          tone='danger'
          onPress={() => go('DeleteAccount')}
        />
      </Column>
    </Page>
  )
}
