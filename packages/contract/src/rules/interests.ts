import { z } from 'zod'
import type { Wording } from '../core/language'

/** A member's interests are stored as bits in this order, so only ever append (31 at most). */
export const interestLabels = {
  music: { en: 'Music', fr: 'Musique' },
  football: { en: 'Football', fr: 'Football' },
  cooking: { en: 'Cooking', fr: 'Cuisine' },
  tech: { en: 'Tech', fr: 'Tech' },
  fashion: { en: 'Fashion', fr: 'Mode' },
  business: { en: 'Business', fr: 'Entrepreneuriat' },
  dance: { en: 'Dance', fr: 'Danse' },
  comedy: { en: 'Comedy', fr: 'Humour' },
  film: { en: 'Film and series', fr: 'Films et séries' },
  photography: { en: 'Photography', fr: 'Photo' },
  beauty: { en: 'Hair and beauty', fr: 'Coiffure et beauté' },
  faith: { en: 'Faith', fr: 'Spiritualité' },
  farming: { en: 'Farming', fr: 'Agriculture' },
  travel: { en: 'Travel', fr: 'Voyages' },
  education: { en: 'Education', fr: 'Éducation' },
  health: { en: 'Health', fr: 'Santé' },
  fitness: { en: 'Fitness', fr: 'Fitness' },
  basketball: { en: 'Basketball', fr: 'Basket' },
  wrestling: { en: 'Wrestling', fr: 'Lutte' },
  gaming: { en: 'Gaming', fr: 'Jeux vidéo' },
  books: { en: 'Books', fr: 'Livres' },
  art: { en: 'Art', fr: 'Art' },
  crafts: { en: 'Crafts', fr: 'Artisanat' },
  motors: { en: 'Cars and motorbikes', fr: 'Autos et motos' },
  family: { en: 'Family', fr: 'Famille' },
  news: { en: 'News', fr: 'Actualité' },
  heritage: { en: 'History and heritage', fr: 'Histoire et patrimoine' },
  languages: { en: 'Languages', fr: 'Langues' },
  nature: { en: 'Nature', fr: 'Nature' },
  savings: { en: 'Savings and tontines', fr: 'Épargne et tontines' },
} satisfies Record<string, Wording>

export type Interest = keyof typeof interestLabels
export const interestIds = Object.keys(interestLabels) as Interest[]
export const interestSchema = z.enum(interestIds)

export function toInterestMask(interests: readonly Interest[]): number {
  return interests.reduce((mask, interest) => mask | (1 << interestIds.indexOf(interest)), 0)
}

export function fromInterestMask(mask: number): Interest[] {
  return interestIds.filter((_, bit) => mask & (1 << bit))
}
