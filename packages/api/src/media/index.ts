/** What other domains use. Each also sets its own rule in `api.mediaRules`. */
export { ingestMedia } from './ingest'
export { attachMedia, releaseMedia, releaseMediaOfMember } from './ownership'
export { sendMedia } from './send'
export { readMediaOf } from './views'
