export async function befriend(one, other) {
  await one.put(`/users/${other.id}/follow`)
  await other.put(`/users/${one.id}/follow`)
}
