/** A browser sends a video as it is, and the server encodes it. */
export async function encodeVideo({ uri }: { uri: string }): Promise<string> {
  return uri
}
