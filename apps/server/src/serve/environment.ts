import { z } from 'zod'
import { startupProblem } from '../problem'

export type Environment = Record<string, string | undefined>

/**
 * Gathers variables in the shape of a schema: `MTN_CI: { URL }` reads `MTN_CI_URL`.
 * An optional group counts as absent until one of its variables is set.
 */
function gather(schema: z.core.$ZodType, env: Environment, path: string[]): unknown {
  const isOptional = schema instanceof z.ZodOptional
  const group = isOptional ? schema.unwrap() : schema
  const name = path.join('_')
  if (!(group instanceof z.ZodObject)) return env[name]?.trim() || undefined

  const isSet = Object.keys(env).some((key) => key.startsWith(`${name}_`) && env[key]?.trim())
  if (isOptional && !isSet) return undefined
  const fields = Object.entries<z.core.$ZodType>(group.shape)
  return Object.fromEntries(fields.map(([key, field]) => [key, gather(field, env, [...path, key])]))
}

/** Reads settings, or names everything that is missing or wrong at once, and never a value. */
export function readEnvironment<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const settings = schema.safeParse(gather(schema, env, []), { reportInput: true })
  if (settings.success) return settings.data
  const problems = settings.error.issues.map(
    ({ path, input, message }) =>
      `  ${path.join('_')} ${input === undefined ? 'is not set' : message}`,
  )
  throw startupProblem(
    ['Fix these environment variables (see docs/operating.md):', ...new Set(problems)].join('\n'),
  )
}
