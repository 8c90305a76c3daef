import { zodResolver } from '@hookform/resolvers/zod'
import { accountRoutes, type HelpTopic, maxHelpLength } from '@snp/contract'
import { Button, ErrorText, Notice, Text, useBackButton } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useStanding } from '../data/security'
import { defineStrings, useStrings } from '../i18n/strings'
import { call, messageOf } from '../services/http'
import { describeFieldError, FormField } from './form-field'
import { Page } from './page'

const strings = defineStrings('help', {
  title: { en: 'Support', fr: 'Assistance' },
  not_my_account: { en: 'Not your account?', fr: 'Ce n’est pas votre compte ?' },
  not_my_accountHelp: {
    en: 'This number may have been someone else’s before it was yours. Once support has detached it from their account, you can sign up with it.',
    fr: 'Ce numéro a peut-être appartenu à quelqu’un avant vous. Quand l’assistance l’aura retiré de son compte, vous pourrez vous inscrire.',
  },
  locked_out: { en: 'Get your account back', fr: 'Récupérer votre compte' },
  locked_outHelp: {
    en: 'After checking who you are, support can sign a thief out, reset your PIN or move you to a new number. It never asks for your PIN or an SMS code.',
    fr: 'Après avoir vérifié votre identité, l’assistance peut déconnecter un voleur, réinitialiser votre code PIN ou changer votre numéro. Elle ne demande jamais votre PIN ni un code SMS.',
  },
  message: {
    en: 'What happened, and a number to call',
    fr: 'Les faits, et un numéro où vous joindre',
  },
  send: { en: 'Send to support', fr: 'Envoyer à l’assistance' },
  asked: { en: 'Support has your request.', fr: 'L’assistance a bien reçu votre demande.' },
})

interface HelpPageProps {
  topic: HelpTopic
  /** Why the member was brought here. */
  cause?: string
  onBack(): void
}

export function HelpPage({ topic, cause, onBack }: HelpPageProps): ReactNode {
  const t = useStrings(strings)
  const standing = useStanding()
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(accountRoutes.askForHelp.body),
    defaultValues: { topic, message: '' },
  })
  const hasAsked = standing.data?.hasAskedForHelp
  useBackButton(onBack)

  const send = handleSubmit(async (body) => {
    try {
      await call(accountRoutes.askForHelp, { body })
      await standing.refresh()
      reset()
    } catch (error) {
      setError('root', { type: 'server', message: messageOf(error) })
    }
  })

  return (
    <Page
      title={t('title')}
      onBack={onBack}
      pinned={hasAsked && <Notice icon={Check} tone='positive' text={t('asked')} />}
      footer={
        <Button
          label={t('send')}
          isDisabled={hasAsked && !formState.isDirty}
          isLoading={formState.isSubmitting}
          onPress={send}
        />
      }
    >
      <Text kind='heading'>{t(topic)}</Text>
      {cause && <Text>{cause}</Text>}
      <Text tone='muted'>{t(`${topic}Help`)}</Text>
      <FormField
        control={control}
        name='message'
        label={t('message')}
        maxCharacters={maxHelpLength}
        multiline
      />
      <ErrorText isCentred>{describeFieldError(formState.errors.root)}</ErrorText>
    </Page>
  )
}
