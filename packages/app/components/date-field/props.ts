export interface DateFieldProps {
  label: string
  /** A `YYYY-MM-DD` day, as are the bounds. */
  value: string | undefined
  min?: string
  max?: string
  onChange(day: string | undefined): void
}
