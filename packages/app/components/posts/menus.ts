import type { Person, Post, ReportTargetType } from '@snp/contract'
import { confirm, type MenuItem, showMenu, showToast } from '@snp/ui'
import Ban from 'lucide-react-native/icons/ban'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import Check from 'lucide-react-native/icons/check'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Tag from 'lucide-react-native/icons/tag'
import Trash from 'lucide-react-native/icons/trash-2'
import Undo from 'lucide-react-native/icons/undo-2'
import type { CommentEntry } from '../../data/comments'
import { deleteComment } from '../../data/comments'
import { deletePost, findPost, setSaved } from '../../data/posts'
import { translate } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { showDone, showFailure } from '../../services/toasts'
import { blockMember, muteItem } from '../people/actions'
import { peopleStrings } from '../people/strings'
import { toggleSold } from './price'
import { postStrings } from './strings'

/** Asks first. True once the post or story is deleted. */
export async function askToDelete(id: string, title: string, body: string): Promise<boolean> {
  if (!(await confirm({ title, body, action: title, isDestructive: true }))) return false
  try {
    await deletePost(id)
    return true
  } catch (error) {
    showFailure(error)
    return false
  }
}

export function reportAndBlock(
  targetType: ReportTargetType,
  targetId: string,
  author: Person,
  onBlocked?: () => void,
): MenuItem[] {
  return [
    {
      label: translate(peopleStrings, 'report'),
      icon: Flag,
      onPress: () => go('Report', { targetType, targetId }),
    },
    {
      label: translate(peopleStrings, 'block'),
      detail: author.displayName,
      icon: Ban,
      isDestructive: true,
      onPress: async () => (await blockMember(author)) && onBlocked?.(),
    },
  ]
}

/** For the author of a post or story. */
export function priceItems(post: Post): MenuItem[] {
  const edit = {
    label: translate(postStrings, post.price === null ? 'addPrice' : 'changePrice'),
    icon: Tag,
    onPress: () => go('EditPrice', { id: post.id }),
  }
  const sell = {
    label: translate(postStrings, post.isSold ? 'markUnsold' : 'markSold'),
    icon: post.isSold ? Undo : Check,
    onPress: () => toggleSold(post),
  }
  return post.price === null ? [edit] : [edit, sell]
}

/** Says so once the server has it, with the way to the saved posts. */
export async function toggleSaved(id: string, isSaved: boolean): Promise<void> {
  await setSaved(id, isSaved)
  if (!isSaved || !findPost(id)?.isSaved) return
  const text = translate(postStrings, 'savedToast')
  showToast({ text, icon: Bookmark, onPress: () => go('SavedPosts') })
}

function ownPostItems(post: Post, onDeleted?: () => void): MenuItem[] {
  const { id } = post
  const label = translate(postStrings, 'deletePost')
  return [
    {
      label: translate(postStrings, 'editCaption'),
      icon: Pencil,
      onPress: () => go('EditCaption', { id }),
    },
    ...priceItems(post),
    {
      label,
      icon: Trash,
      isDestructive: true,
      async onPress() {
        if (!(await askToDelete(id, label, translate(postStrings, 'deletePostBody')))) return
        showDone(translate(postStrings, 'postDeleted'))
        onDeleted?.()
      },
    },
  ]
}

/** `onGone` runs if the member deletes the post or blocks its author. */
export function showPostMenu(post: Post, onGone?: () => void): void {
  const { id, author, relation, isSaved } = post
  showMenu(translate(postStrings, 'post'), [
    {
      label: translate(postStrings, isSaved ? 'unsave' : 'save'),
      icon: isSaved ? BookmarkCheck : Bookmark,
      onPress: () => toggleSaved(id, !isSaved),
    },
    ...(relation === 'self'
      ? ownPostItems(post, onGone)
      : [muteItem(author, 'mutesPosts'), ...reportAndBlock('post', id, author, onGone)]),
  ])
}

async function askToDeleteComment(comment: CommentEntry): Promise<void> {
  const title = translate(postStrings, 'deleteComment')
  const body = translate(postStrings, comment.parentId ? 'deleteAnswerBody' : 'deleteCommentBody')
  if (await confirm({ title, body, action: title, isDestructive: true })) {
    await deleteComment(comment).catch(showFailure)
  }
}

export function showCommentMenu(
  comment: CommentEntry,
  author: Person,
  post: Post,
  memberId: string,
): void {
  const isOwn = comment.authorId === memberId
  const remove: MenuItem = {
    label: translate(postStrings, 'deleteComment'),
    icon: Trash,
    isDestructive: true,
    onPress: () => askToDeleteComment(comment),
  }
  showMenu(translate(postStrings, 'comment'), [
    ...(isOwn || post.authorId === memberId ? [remove] : []),
    ...(isOwn ? [] : reportAndBlock('comment', comment.id, author)),
  ])
}
