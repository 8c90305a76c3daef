import { countCharacters, describeProblem } from '@snp/contract'
import { Field, type FieldProps } from '@snp/ui'
import type { ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { formatCount } from '../i18n/format'
import { currentLanguage } from '../i18n/strings'

/** An error's sentence. One set with the type `server` is already in the member's language. */
export function describeFieldError(
  error: { type?: string | number; message?: string } | undefined,
): string | undefined {
  if (!error?.message) return undefined
  return error.type === 'server' ? error.message : describeProblem(error.message, currentLanguage())
}

export function counterOf(text: string, max: number): string {
  return `${formatCount(countCharacters(text))}/${formatCount(max)}`
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>
  name: Path<Values>
  /** Shows a counter. Text past it is refused with a message, never cut. */
  maxCharacters?: number
}

/** A text field of a react-hook-form whose resolver is one of the contract's schemas. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  maxCharacters,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const text: string = field.value ?? ''
  return (
    <Field
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={describeFieldError(fieldState.error) ?? error}
      counter={maxCharacters ? counterOf(text, maxCharacters) : undefined}
      {...props}
    />
  )
}
