import { type ComponentProps, type FormEvent, type ReactNode, useId } from 'react'

export function Field({ label, ...input }: ComponentProps<'input'> & { label: string }): ReactNode {
  return (
    <label>
      {label}
      <input autoComplete='off' {...input} />
    </label>
  )
}

type SelectProps = ComponentProps<'select'> & {
  label: string
  options: [value: string, label: string][]
}

export function Select({ label, options, ...select }: SelectProps): ReactNode {
  const id = useId()
  return (
    <div className='field'>
      <label htmlFor={id}>{label}</label>
      <select id={id} {...select}>
        {options.map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  )
}

/** Keeps the page from loading again, and hands over what the form holds. */
export function onSubmitted(
  use: (form: FormData) => void,
): (event: FormEvent<HTMLFormElement>) => void {
  return (event) => {
    event.preventDefault()
    use(new FormData(event.currentTarget))
  }
}
