/** Interests that no other test's members have, so that nothing of theirs is suggested. */
const loner = { interests: ['heritage', 'languages', 'nature'] }

export async function follower(member, ...authors) {
  const reader = await member({ ...loner, displayName: 'Koffi Yao' })
  for (const { id } of authors) await reader.put(`/users/${id}/follow`)
  return reader
}
