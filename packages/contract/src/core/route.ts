import { z } from 'zod'

export interface Rate {
  max: number
  perSeconds: number
}

/** One REST route. The server validates with it, the app types its calls by it, OpenAPI shows it. */
export interface Route {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  summary: string
  /**
   * By default any session may read, and only an active member with a profile may write.
   * `session` lets a newcomer or a suspended member write too. `operator` takes an operator's
   * token, and no member's.
   */
  access?: 'public' | 'session' | 'operator'
  /** Needs an `Idempotency-Key` header. */
  isIdempotent?: true
  /** Changes nothing. It is a POST only to keep phone numbers out of the address. */
  isLookUp?: true
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** Replaces the default limit. */
  maxBodyBytes?: number
  /** Without one, the route answers 204. */
  reply?: z.ZodType
  status?: 201
  /** Per member, or per address when nobody is signed in. Replaces the default rate. */
  rate?: Rate
}

export function defineRoute<const R extends Route>(route: R): R {
  return route
}

type Part = 'params' | 'query' | 'body'

/** What a client passes to call a route. */
export type RouteInput<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>
} & (R['isIdempotent'] extends true ? { key: string } : unknown)

/** What a handler receives, after validation. */
export type RouteRequest<R extends Route> = {
  [P in Part]: R[P] extends z.ZodType ? z.output<R[P]> : undefined
} & { key: R['isIdempotent'] extends true ? string : undefined }

// biome-ignore lint/suspicious/noConfusingVoidType: a handler without a reply returns nothing
export type RouteReply<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : void

export const idSchema = z.guid().toLowerCase()
export const idParams = z.object({ id: idSchema })
export const timeSchema = z.iso.datetime()

/** Rises with each change. Keep the copy with the highest, whether it came by socket or by REST. */
export const versionSchema = z.int()

/** One of these values today. A newer server may send another, and the type makes a reader allow for it. */
export function openEnum<Known extends string>(
  known: readonly Known[],
): z.ZodType<Known | (string & {})> {
  return z.string().meta({ examples: [...known] })
}

export const maxPageSize = 100

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number<number>().int().min(1).max(maxPageSize).default(20),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

/** The route's path with its `:name` parts filled in. */
export function fillPath(route: Route, params: unknown): string {
  const values = (params ?? {}) as Record<string, string>
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name] ?? ''))
}
