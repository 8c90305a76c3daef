import { type ReactNode, useState } from 'react'
import { CodeScreen } from './code-screen'
import { WelcomeScreen } from './welcome-screen'

export function SignIn(): ReactNode {
  const [typed, setTyped] = useState('')
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null)
  if (codeSentTo) return <CodeScreen phone={codeSentTo} onBack={() => setCodeSentTo(null)} />
  return <WelcomeScreen typed={typed} onType={setTyped} onCodeSent={setCodeSentTo} />
}
