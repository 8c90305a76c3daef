import { z } from 'zod'

export function wholeNumberSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${min} to ${max}`
  return z.string().transform(Number).pipe(z.int(error).min(min, error).max(max, error))
}
