import type { z } from 'zod'
import { defineRoute, idParams } from './core/route'
import { personSchema } from './member'

const ownerSchema = personSchema.pick({ id: true, handle: true, displayName: true })
export type PayLinkOwner = z.infer<typeof ownerSchema>

export const payLinkRoutes = {
  owner: defineRoute({
    method: 'GET',
    path: '/pay-links/:id',
    summary: 'The name behind a pay link, for someone who is not signed in yet',
    access: 'public',
    params: idParams,
    reply: ownerSchema,
    rate: { max: 120, perSeconds: 60 },
  }),
}
