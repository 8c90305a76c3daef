import type { Person, Post, ReportTargetType } from '@snp/contract'
import { confirm, type MenuItem, showMenu } from '@snp/ui'
import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import type { CommentEntry } from '../../data/comments'
import { deleteComment } from '../../data/comments'
import { deletePost } from '../../data/posts'
import { translate } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { showDone, showFailure } from '../../services/toasts'
import { blockMember } from '../people/actions'
import { peopleStrings } from '../people/strings'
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

function reportAndBlock(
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

function ownPostItems(id: string, onDeleted?: () => void): MenuItem[] {
  const label = translate(postStrings, 'deletePost')
  return [
    {
      label: translate(postStrings, 'editCaption'),
      icon: Pencil,
      onPress: () => go('EditCaption', { id }),
    },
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
export function showPostMenu({ id, author, relation }: Post, onGone?: () => void): void {
  showMenu(
    translate(postStrings, 'post'),
    relation === 'self' ? ownPostItems(id, onGone) : reportAndBlock('post', id, author, onGone),
  )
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
    onPress: () => deleteComment(comment).catch(showFailure),
  }
  showMenu(translate(postStrings, 'comment'), [
    ...(isOwn || post.authorId === memberId ? [remove] : []),
    ...(isOwn ? [] : reportAndBlock('comment', comment.id, author)),
  ])
}
