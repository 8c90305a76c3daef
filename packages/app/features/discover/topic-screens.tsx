import { type Interest, interestLabels, interestSchema, interestTags, toTag } from '@snp/contract'
import {
  Button,
  Chip,
  ChipStrip,
  Cloth,
  Column,
  EmptyState,
  type Glyph,
  type Hue,
  hueOf,
  Icon,
  SectionLabel,
  Text,
  useBackButton,
} from '@snp/ui'
import Hash from 'lucide-react-native/icons/hash'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { FollowButton } from '../../components/people/follow-button'
import { interestHues } from '../../components/people/interest-hues'
import { interestIcons } from '../../components/people/interest-icons'
import { PersonRow } from '../../components/people/person-row'
import { PostTiles } from '../../components/posts/tiles'
import { useExplore, useSuggestions } from '../../data/discovery'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { AllPeopleLabel, PeoplePreview } from './people-preview'
import { discoverStrings } from './strings'
import { Suggestions } from './suggestions'

function Heading({ icon, title, hue }: { icon: Glyph; title: string; hue: Hue }): ReactNode {
  return (
    <Column
      gap={14}
      padding={16}
      marginBottom={6}
      borderRadius={22}
      overflow='hidden'
      backgroundColor={hue}
    >
      <Cloth seed={hue} opacity={0.1} />
      <Icon of={icon} size={30} tone='onMedia' />
      <Text kind='title' tone='onMedia'>
        {title}
      </Text>
    </Column>
  )
}

function NoPosts({ icon, tag = '' }: { icon: Glyph; tag?: string }): ReactNode {
  const t = useStrings(discoverStrings)
  return (
    <EmptyState icon={icon} title={t('noPosts')} body={t('noPostsHelp', { tag })}>
      <Button
        label={t('post')}
        kind='secondary'
        isSmall
        onPress={() => go('Composer', { kind: 'post' })}
      />
    </EmptyState>
  )
}

function InterestContent({ interest }: { interest: Interest }): ReactNode {
  const t = useStrings(discoverStrings)
  const people = useSuggestions(interest)
  const posts = useExplore({ interest })
  const [isOnPeople, setIsOnPeople] = useState(false)
  useBackButton(isOnPeople ? () => setIsOnPeople(false) : undefined)
  const icon = interestIcons[interest]
  const tags = interestTags[interest]
  const heading = (
    <Heading
      icon={icon}
      hue={interestHues[interest]}
      title={interestLabels[interest][useLanguage()]}
    />
  )

  if (isOnPeople) {
    return (
      <Suggestions list={people}>
        {heading}
        <AllPeopleLabel onPress={() => setIsOnPeople(false)} />
      </Suggestions>
    )
  }
  return (
    <PostTiles
      list={posts}
      onRefresh={people.refresh}
      empty={<NoPosts icon={icon} tag={tags[0]} />}
    >
      {heading}
      <ChipStrip>
        {tags.map((tag) => (
          <Chip key={tag} label={`#${tag}`} onPress={() => go('Tag', { tag })} />
        ))}
      </ChipStrip>
      <PeoplePreview
        people={people.items}
        renderRow={(entry) => (
          <PersonRow
            entry={entry}
            detail={entry.bio.replace(/\s+/g, ' ') || undefined}
            action={(person) => <FollowButton person={person} />}
          />
        )}
        onSeeAll={() => setIsOnPeople(true)}
      />
      <SectionLabel label={t('posts')} />
    </PostTiles>
  )
}

/** An interest's people, and its good recent posts. */
export function InterestScreen({ route }: RouteProps<'Interest'>): ReactNode {
  const t = useStrings(discoverStrings)
  const common = useStrings(commonStrings)
  const interest = interestSchema.safeParse(route.params.interest).data
  return (
    <Page title={t('explore')} layout={interest ? 'list' : 'scroll'}>
      {interest ? (
        <InterestContent interest={interest} />
      ) : (
        <EmptyState icon={SearchX} title={common('gone')} />
      )}
    </Page>
  )
}

export function TagScreen({ route }: RouteProps<'Tag'>): ReactNode {
  const t = useStrings(discoverStrings)
  const tag = toTag(route.params.tag)
  return (
    <Page title={t('explore')} layout='list'>
      <PostTiles list={useExplore({ tag: `#${tag}` })} empty={<NoPosts icon={Hash} tag={tag} />}>
        <Heading icon={Hash} hue={hueOf(tag)} title={tag} />
      </PostTiles>
    </Page>
  )
}
