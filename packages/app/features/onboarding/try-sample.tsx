import type { SampleMember } from '@snp/contract'
import { Button, showToast } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import KeyRound from 'lucide-react-native/icons/key-round'
import { type ReactNode, useEffect } from 'react'
import { enterAsSample, useSamples } from '../../data/samples'
import { defineStrings, useStrings } from '../../i18n/strings'
import { demoFrame } from '../../services/frame'
import { showFailure } from '../../services/toasts'

const strings = defineStrings('try-sample', {
  try: { en: 'Try as a sample member', fr: 'Essayer avec un membre fictif' },
  entered: { en: 'You are {name}. Your PIN is {pin}', fr: 'Vous êtes {name}. Code PIN : {pin}' },
})

/** Used only once, so that a visitor can sign out of a demo phone and sign up on it. */
let waitingSampleId = demoFrame?.sampleId

export function TrySample(): ReactNode {
  const t = useStrings(strings)
  const [sample] = useSamples()
  const entry = useMutation({
    mutationFn: ({ id }: SampleMember) => enterAsSample(id),
    onSuccess: (_, { displayName: name, pin }) =>
      showToast({ text: t('entered', { name, pin }), icon: KeyRound }),
    onError: showFailure,
  })
  useEffect(() => {
    if (waitingSampleId) enterAsSample(waitingSampleId).catch(showFailure)
    waitingSampleId = undefined
  }, [])

  if (!sample) return null
  return (
    <Button
      label={t('try')}
      kind='link'
      isLoading={entry.isPending}
      onPress={() => entry.mutate(sample)}
    />
  )
}
