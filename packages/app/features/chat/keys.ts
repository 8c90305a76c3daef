export const threadsKey = ['chat', 'thread']

export function threadKeyOf(peerId: string): string[] {
  return [...threadsKey, peerId]
}
