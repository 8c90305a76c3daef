import { describeProblem } from '@snp/contract'
import { reasonBody } from '@snp/contract/support'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useId, useState } from 'react'
import { messageOf } from '../api'
import { language, t } from '../words/language'
import { Problem } from './loaded'

export interface Choice {
  label: string
  isDanger?: boolean
  run(reason: string): Promise<unknown>
}

/** One reason, and the actions that it can be given for. It keeps the text until one succeeds. */
export function ReasonForm({ choices }: { choices: Choice[] }): ReactNode {
  const id = useId()
  const [typed, setTyped] = useState('')
  const [problem, setProblem] = useState<string | null>(null)
  const action = useMutation({
    mutationFn: ({ run, reason }: Choice & { reason: string }) => run(reason),
    onSuccess: () => setTyped(''),
    onError: (error) => setProblem(messageOf(error)),
  })

  function choose(choice: Choice): void {
    const { data, error } = reasonBody.safeParse({ reason: typed })
    setProblem(error ? describeProblem(error.issues[0]?.message ?? '', language) : null)
    if (data) action.mutate({ ...choice, ...data })
  }

  return (
    <div className='form'>
      <label htmlFor={id}>{t('reason')}</label>
      <textarea id={id} rows={2} value={typed} onChange={({ target }) => setTyped(target.value)} />
      <Problem text={problem} />
      <div className='buttons'>
        {choices.map((choice) => (
          <button
            key={choice.label}
            type='button'
            className={choice.isDanger ? 'danger' : undefined}
            disabled={action.isPending}
            onClick={() => choose(choice)}
          >
            {choice.label}
          </button>
        ))}
      </div>
    </div>
  )
}
