import { z } from 'zod'
import { fault } from './fault'
import type { Reply } from './wire'

/** A status, error code or id. Operators send these as text or as numbers. */
export const codeSchema = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(z.string().regex(/^[\w.:/-]{1,100}$/))

/** For a field that decides nothing: one that is empty or odd must not hide the verdict. */
export const optionalCodeSchema = codeSchema.optional().catch(undefined)

export const amountSchema = codeSchema.pipe(z.string().regex(/^\d+(\.\d+)?$/)).transform(Number)

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export function unexpected({ operation, status }: Reply): Error {
  return fault(`${operation}: unexpected reply (HTTP ${status})`)
}

/** The body of a 2xx reply in the expected shape. Anything else is a fault. */
export function readReply<Body>(
  reply: Reply,
  schema: z.ZodType<Body>,
  parse: (text: string) => unknown = parseJson,
): Body {
  if (reply.status < 200 || reply.status > 299) throw unexpected(reply)
  const body = schema.safeParse(parse(reply.text))
  if (!body.success) throw unexpected(reply)
  return body.data
}

/** One field of a callback or an error reply, if it is there and looks like a code. */
export function fieldOf(body: unknown, name: string): string | undefined {
  return z.object({ [name]: codeSchema }).safeParse(body).data?.[name]
}
