import { z } from 'zod'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { moneyRequestSchema } from './requests'
import { noteSchema } from './sends'
import { amountSchema } from './transaction'

export const maxSplitPayers = 20

/** A bill as the member who split it sees it. Each payer sees only their own request. */
const splitSchema = z.object({
  id: idSchema,
  /** `ownShare` and the amounts of the requests add up to it. */
  amount: z.int(),
  ownShare: z.int(),
  note: z.string().nullable(),
  /** Only these ever change, each with its `request.status` frame. */
  requests: z.array(moneyRequestSchema),
  createdAt: timeSchema,
})
export type Split = z.infer<typeof splitSchema>

export const splitRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/splits',
    summary: 'Split a bill: one request for each share, all of them or none',
    isIdempotent: true,
    body: z.object({
      amount: amountSchema,
      ownShare: amountSchema,
      shares: z
        .array(z.object({ payerId: idSchema, amount: amountSchema }))
        .min(1)
        .max(maxSplitPayers),
      note: noteSchema.nullish(),
    }),
    reply: splitSchema,
    status: 201,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/splits',
    summary: 'The bills that one has split, newest first',
    query: pageQuery,
    reply: pageOf(splitSchema),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/splits/:id',
    summary: 'One split bill',
    params: idParams,
    reply: splitSchema,
  }),
  remind: defineRoute({
    method: 'POST',
    path: '/splits/:id/remind',
    summary: 'Remind everyone who has not answered, and was not reminded within a day',
    params: idParams,
    reply: splitSchema,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/splits/:id/cancel',
    summary: 'Cancel the shares that are still open',
    params: idParams,
    reply: splitSchema,
  }),
}
