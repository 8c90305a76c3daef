const maxPrinted = 16
const printed = new Map<number, string>()

/** `toISOString`, which is slow, for times that repeat: a send prints its own some fifteen times. */
export function printTime(time: Date): string {
  const known = printed.get(time.getTime())
  if (known) return known
  if (printed.size >= maxPrinted) printed.clear()
  const text = time.toISOString()
  printed.set(time.getTime(), text)
  return text
}

/** The calendar day that limits and spending count in: UTC+0, whatever the device's zone. */
export function dayOf(time: Date): string {
  return printTime(time).slice(0, 10)
}
