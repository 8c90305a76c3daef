/** Interests that the usual test member lacks, so that only followed authors show. */
const loner = { interests: ['heritage', 'languages', 'nature'] }

export async function follower(member, ...authors) {
  const reader = await member({ ...loner, displayName: 'Koffi Yao' })
  for (const { id } of authors) await reader.put(`/users/${id}/follow`)
  return reader
}
