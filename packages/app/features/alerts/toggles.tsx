import { type AlertKind, alertKinds, alertRoutes, isAlwaysOn } from '@snp/contract'
import { Column, ToggleRow } from '@snp/ui'
import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import { showFailure } from '../../components/toasts'
import { useStrings } from '../../i18n/strings'
import { changeCached } from '../../provider/query/change'
import { call } from '../../services/http'
import { alertSettingsQuery } from './queries'
import { alertStrings } from './strings'

/** One switch for each kind of alert. A switch that could not be saved goes back. */
export function AlertToggles(): ReactNode {
  const t = useStrings(alertStrings)
  const settings = useQuery(alertSettingsQuery)
  const saving = useMutation({
    // One save at a time, so that the last tap wins.
    scope: { id: 'alert-settings' },
    mutationFn: (mutedKinds: AlertKind[]) =>
      call(alertRoutes.saveSettings, { body: { mutedKinds } }),
    onSuccess: (saved) => changeCached(alertSettingsQuery.queryKey, () => saved),
    onError: showFailure,
  })

  return (
    <Loaded query={settings}>
      {({ mutedKinds }) => {
        const muted = saving.isPending ? saving.variables : mutedKinds
        const turn = (kind: AlertKind, isOn: boolean): void =>
          saving.mutate(isOn ? muted.filter((each) => each !== kind) : [...muted, kind])
        return (
          <Column>
            {alertKinds.map((kind) => (
              <ToggleRow
                key={kind}
                title={t(kind)}
                detail={isAlwaysOn(kind) ? t('alwaysOn') : undefined}
                isOn={!muted.includes(kind)}
                onChange={isAlwaysOn(kind) ? undefined : (isOn) => turn(kind, isOn)}
              />
            ))}
          </Column>
        )
      }}
    </Loaded>
  )
}
