import { codeLength, digitsOf } from '@snp/contract'
import { Field, fontFamilies } from '@snp/ui'
import { type ReactNode, useState } from 'react'

interface CodeFieldProps {
  label: string
  error?: string | null
  hint?: string
  onComplete(code: string): void
}

/** One field rather than six boxes, so that paste and the phone's SMS autofill just work. */
export function CodeField({ onComplete, ...field }: CodeFieldProps): ReactNode {
  const [code, setCode] = useState('')
  return (
    <Field
      {...field}
      value={code}
      placeholder={'•'.repeat(codeLength)}
      autoFocus
      keyboardType='number-pad'
      autoComplete='one-time-code'
      textContentType='oneTimeCode'
      style={{
        fontFamily: fontFamilies.strong,
        fontSize: 28,
        letterSpacing: 10,
        textAlign: 'center',
      }}
      onSubmitEditing={() => onComplete(code)}
      onChangeText={(typed) => {
        const digits = digitsOf(typed).slice(0, codeLength)
        setCode(digits)
        if (digits.length === codeLength && digits !== code) onComplete(digits)
      }}
    />
  )
}
