/** What other domains use. Each also gives `registerMedia` a rule for who may see its media. */
export type { MediaRule } from './access'
export { ingestMedia } from './ingest'
export { attachMedia, releaseMedia, releaseMediaOfMember } from './ownership'
export { sendMedia } from './send'
export { readThumbnail } from './thumbnail'
export { readMediaOf } from './views'
