import { messages, users } from '@snp/db'
import { sql } from 'drizzle-orm'
import type { MediaRule } from '../media'
import { isVisibleTo } from '../members/visibility'

/** An attachment reaches the two members, for as long as their conversation does. */
export const maySeeAttachment: MediaRule = ({ id: viewerId }, messageId) =>
  sql`exists (select from ${messages} join ${users} on ${users.id} = case ${viewerId}::uuid
      when ${messages.senderId} then ${messages.recipientId}
      when ${messages.recipientId} then ${messages.senderId} end
    where ${messages.id} = ${messageId} and ${isVisibleTo(viewerId)})`
