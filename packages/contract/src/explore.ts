import { z } from 'zod'
import { defineRoute, pageOf, pageQuery } from './core/route'
import { peopleLimits } from './people'
import { postSchema } from './posts'
import { type Interest, interestSchema } from './rules/interests'
import { textSchema } from './rules/text'

/** The tags that put a post on an interest's page, whoever wrote it. In the form of `toTag`. */
export const interestTags: Record<Interest, string[]> = {
  music: ['musique', 'music', 'afrobeats', 'zouglou', 'mbalax', 'kora'],
  football: ['football', 'foot', 'can', 'afcon', 'maracana'],
  cooking: ['cuisine', 'cooking', 'recette', 'attieke', 'thieboudienne', 'alloco'],
  tech: ['tech', 'dev', 'informatique', 'startup'],
  fashion: ['mode', 'fashion', 'wax', 'pagne', 'bazin', 'couture'],
  business: ['business', 'entrepreneuriat', 'commerce', 'boutique'],
  dance: ['danse', 'dance', 'coupedecale', 'sabar'],
  comedy: ['humour', 'comedy', 'blague'],
  film: ['film', 'cinema', 'serie', 'nollywood', 'fespaco'],
  photography: ['photo', 'photographie', 'photography', 'portrait'],
  beauty: ['beaute', 'beauty', 'coiffure', 'tresses', 'maquillage'],
  faith: ['foi', 'faith', 'priere', 'ramadan', 'gospel'],
  farming: ['agriculture', 'farming', 'elevage', 'maraichage', 'cacao'],
  travel: ['voyage', 'travel', 'tourisme'],
  education: ['education', 'ecole', 'school', 'bac'],
  health: ['sante', 'health', 'bienetre'],
  fitness: ['fitness', 'sport', 'running'],
  basketball: ['basket', 'basketball', 'afrobasket'],
  wrestling: ['lutte', 'wrestling', 'lamb'],
  gaming: ['gaming', 'jeuxvideo', 'esport'],
  books: ['livre', 'books', 'lecture', 'poesie'],
  art: ['art', 'dessin', 'peinture'],
  crafts: ['artisanat', 'crafts', 'faitmain', 'bogolan'],
  motors: ['moto', 'auto', 'cars', 'mecanique'],
  family: ['famille', 'family', 'mariage', 'bapteme'],
  news: ['actualite', 'news', 'actu'],
  heritage: ['patrimoine', 'heritage', 'histoire', 'tradition'],
  languages: ['langues', 'languages', 'wolof', 'bambara', 'dioula'],
  nature: ['nature', 'environnement', 'paysage'],
  savings: ['epargne', 'savings', 'tontine'],
}

const typedSchema = textSchema(peopleLimits.searchLength).optional()

const exploreQuery = pageQuery.extend({
  q: typedSchema,
  tag: typedSchema,
  interest: interestSchema.or(z.literal('')).optional(),
})
export type ExploreQuery = z.output<typeof exploreQuery>

export const exploreRoutes = {
  posts: defineRoute({
    method: 'GET',
    path: '/explore',
    summary: 'Posts with all the words of `q` and the `tag`, or good recent posts of an interest',
    query: exploreQuery,
    reply: pageOf(postSchema),
  }),
}
