import { z } from 'zod'
import { defineRoute, idParams } from './core/route'
import { textSchema } from './rules/text'
import { transactionSchema } from './transaction'

export const disputeReasonSchema = z.enum([
  'wrong_recipient',
  'wrong_amount',
  'not_received',
  'not_me',
  'other',
])
export type DisputeReason = z.infer<typeof disputeReasonSchema>

export const maxDisputeMessageLength = 500

export const disputeFormSchema = z.object({
  reason: disputeReasonSchema,
  message: textSchema(maxDisputeMessageLength).optional(),
})
export type DisputeForm = z.infer<typeof disputeFormSchema>

export const disputeRoutes = {
  open: defineRoute({
    method: 'POST',
    path: '/transactions/:id/dispute',
    summary: 'Report a problem with one’s transaction. Repeating it while open changes nothing',
    access: 'session',
    params: idParams,
    body: disputeFormSchema,
    reply: transactionSchema,
    rate: { max: 20, perSeconds: 3600 },
  }),
}
