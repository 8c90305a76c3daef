import {
  type PeopleList,
  type Person,
  type PersonCard,
  type Profile,
  peopleRoutes,
} from '@snp/contract'
import { call } from '../services/http'
import { useMemberId } from '../stores/session'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { askAbout } from './core/presence'
import { type Loading, useRead } from './core/reads'
import { type Row, tableNamed, useStored } from './core/tables'
import { acceptMember, acceptName, findMember, useIsGone, useMember } from './members'
import { acceptTies, relationWith } from './relations'

/** A member in a list, with what she has in common with the viewer. */
export type CardEntry = Entry & Pick<PersonCard, 'sharedInterests' | 'mutualFriendCount'>

/** Keeps the relation as it was when the counts were read, so that a later follow can adjust them. */
type StoredProfile = Row &
  Omit<Profile, keyof Person | 'mutualFriends'> & { mutualFriendIds: string[] }

const profiles = tableNamed<StoredProfile>('profiles')

export function acceptCard(card: PersonCard): CardEntry {
  const { sharedInterests, mutualFriendCount } = card
  acceptTies(card)
  return { ...acceptMember(card), sharedInterests, mutualFriendCount }
}

function acceptProfile(profile: Profile): string {
  const { handle, displayName, avatarUrl, mutualFriends, ...details } = profile
  profiles.accept({
    ...details,
    mutualFriendIds: mutualFriends.map((each) => acceptMember(each).id),
  })
  return acceptCard(profile).id
}

function readProfile(idOrHandle: string): Promise<Profile> {
  if (idOrHandle.startsWith('@')) {
    return call(peopleRoutes.profileByHandle, { params: { handle: idOrHandle } })
  }
  return askAbout(idOrHandle, () => call(peopleRoutes.profile, { params: { id: idOrHandle } }))
}

/** By a member's id, or by `@handle` as in a shared link. */
export function useProfile(idOrHandle: string): Loading<Profile> {
  const read = useRead({
    key: ['people', 'profile', idOrHandle],
    read: async () => acceptProfile(await readProfile(idOrHandle)),
    isKeptOffline: idOrHandle === useMemberId(),
  })
  const id = read.data ?? idOrHandle
  const person = useMember(id)
  const data = useStored(() => {
    const stored = profiles.get(id)
    if (!stored || !person) return undefined
    const { mutualFriendIds, ...details } = stored
    return {
      ...details,
      ...person,
      mutualFriends: mutualFriendIds.flatMap((each) => findMember(each) ?? []),
    }
  })
  return { ...read, data, isGone: useIsGone(id) }
}

/** It waits while `id` is undefined. */
export function usePeopleList(
  id: string | undefined,
  list: PeopleList,
  q: string,
): List<CardEntry> {
  return useList({
    key: ['people', 'list', id, list, q],
    read: (cursor) =>
      call(peopleRoutes.list, { params: { id: id ?? '', list }, query: { q, cursor } }),
    accept: acceptCard,
    isEnabled: id !== undefined,
  })
}

export function useBlocked(): List<Entry> {
  return useList({
    key: ['people', 'blocked'],
    read: (cursor) => call(peopleRoutes.blocked, { query: { cursor } }),
    accept: (person) => ({ id: acceptName(person), needs: [] }),
  })
}

/** Each text has a key of its own, so a slow reply to an older one is never shown for a newer. */
export function usePeopleSearch(q: string, { keepsPrevious = false } = {}): List<CardEntry> {
  return useList({
    key: ['people', 'search', q],
    read: (cursor) => call(peopleRoutes.discover, { query: { q, cursor } }),
    accept: acceptCard,
    isEnabled: q !== '',
    keepsPrevious,
  })
}

export function useFollowRequests(): List<CardEntry> {
  return useList({
    key: ['people', 'requests'],
    read: (cursor) => call(peopleRoutes.followRequests, { query: { cursor } }),
    accept: acceptCard,
    arrange: (entries) => entries.filter(({ id }) => relationWith(id).asksYou),
  })
}

export function useMuted(): List<CardEntry> {
  return useList({
    key: ['people', 'muted'],
    read: (cursor) => call(peopleRoutes.muted, { query: { cursor } }),
    accept: acceptCard,
  })
}
