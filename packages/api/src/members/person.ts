import { mediaPath, type Person } from '@snp/contract'
import { type UserRow, users } from '@snp/db'

/** Select these wherever a row shows a member, and pass the result to `toPerson`. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
  version: users.version,
}

export type PersonRow = Pick<UserRow, keyof typeof personColumns>

export function toPerson({ id, handle, displayName, avatarKey, version }: PersonRow): Person {
  return {
    id,
    handle: handle ?? '',
    displayName,
    avatarUrl: avatarKey && mediaPath(avatarKey),
    version,
  }
}
