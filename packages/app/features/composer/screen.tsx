import type { ReactNode } from 'react'
import type { RouteProps } from '../../navigation/routes'
import { PostForm } from './post-form'
import { StoryMaker } from './story-maker'

export function ComposerScreen({ route }: RouteProps<'Composer'>): ReactNode {
  return route.params?.kind === 'story' ? <StoryMaker /> : <PostForm />
}
