import { createMemberStore } from '../../stores/member-store'
import { fileIdOf } from '../media/kept-files'

/** More than both outboxes can hold. Past it, the oldest were given up. */
const maxRemembered = 400

/** The server's id for each file that it has a part of, so that a restart goes on from there. */
const useBegun = createMemberStore<{ uploads: { fileId: string; id: string }[] }>(
  { uploads: [] },
  'begun-uploads',
)

export function begunUploadOf(uri: string): string | undefined {
  return useBegun.getState().uploads.find(({ fileId }) => fileId === fileIdOf(uri))?.id
}

/** With no `id`, the file's next upload starts from nothing. */
export function rememberUpload(uri: string, id?: string): void {
  const fileId = fileIdOf(uri)
  const others = useBegun.getState().uploads.filter((upload) => upload.fileId !== fileId)
  useBegun.setState({ uploads: id ? [{ fileId, id }, ...others].slice(0, maxRemembered) : others })
}
