/** What other domains use. */
export { hideComment, hidePost, removePostsOfMember } from './removal'
