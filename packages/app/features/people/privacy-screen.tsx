import { circleSchema } from '@snp/contract'
import {
  ChipChoice,
  Column,
  confirm,
  Icon,
  IconDisc,
  ListRow,
  Meta,
  SectionLabel,
  Spinner,
  ToggleRow,
} from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import UserPlus from 'lucide-react-native/icons/user-plus'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { peopleStrings } from '../../components/people/strings'
import { useMe } from '../../data/me'
import { savePrivacy } from '../../data/privacy'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { showFailure } from '../../services/toasts'
import { privacyStrings } from './strings'

export function PrivacyScreen(): ReactNode {
  const t = useStrings(privacyStrings)
  const people = useStrings(peopleStrings)
  const me = useMe()
  // One at a time, so that the last tap is the one that stays.
  const saving = useMutation({
    mutationFn: savePrivacy,
    onError: showFailure,
    scope: { id: 'privacy' },
  })
  const chevron = <Icon of={ChevronRight} size={18} tone='muted' />

  async function setPrivate(isPrivate: boolean): Promise<void> {
    const question = { title: t('isPrivate'), body: t('goPublicBody'), action: t('goPublic') }
    if (isPrivate || (await confirm(question))) saving.mutate({ isPrivate })
  }

  return (
    <Page
      title={t('title')}
      right={
        saving.isPending && (
          <Column padding={12}>
            <Spinner />
          </Column>
        )
      }
    >
      <Column>
        <ToggleRow
          title={t('isPrivate')}
          detail={<Meta lines={8} text={t('isPrivateHelp')} />}
          isOn={me.isPrivate}
          onChange={setPrivate}
        />
        <ToggleRow
          title={t('isFoundByNumber')}
          detail={<Meta lines={8} text={t('isFoundByNumberHelp')} />}
          isOn={me.isFoundByNumber === true}
          onChange={(isFoundByNumber) => saving.mutate({ isFoundByNumber })}
        />
      </Column>
      {(['whoMayMessage', 'whoMayComment'] as const).map((setting) => (
        <Column key={setting}>
          <SectionLabel label={t(setting)} />
          <ChipChoice
            label={t(setting)}
            options={circleSchema.options.map((value) => ({ value, label: t(value) }))}
            chosen={me[setting]}
            onChoose={(circle) => saving.mutate({ [setting]: circle })}
          />
          {setting === 'whoMayMessage' && <Meta lines={3} text={t('whoMayMessageHelp')} />}
        </Column>
      ))}
      <Column>
        <ListRow
          title={people('requests')}
          titleLines={2}
          leading={<IconDisc of={UserPlus} size={36} />}
          trailing={chevron}
          onPress={() => go('FollowRequests')}
        />
        <ListRow
          title={t('muted')}
          titleLines={2}
          leading={<IconDisc of={VolumeX} size={36} />}
          trailing={chevron}
          onPress={() => go('Muted')}
        />
      </Column>
    </Page>
  )
}
