export interface CalendarProps {
  /** A `YYYY-MM-DD` day, as are the bounds. */
  value: string | undefined
  min?: string
  max: string
  onChange(day: string): void
}
