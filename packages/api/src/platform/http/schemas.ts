import { transactionSchema } from '@snp/contract'
import type { FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { z } from 'zod'

/** Compiles at the first use, so that start-up does not pay for every route. */
function compileLater(schema: z.ZodType): () => z.ZodType {
  let compiled: z.ZodType | undefined
  return () => {
    compiled ??= z.compile(schema)
    return compiled
  }
}

/** Checks requests against the contract, and strips reply fields that the contract lacks. */
export function checkSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((part) => {
    const compiled = compileLater(part.schema)
    return (data) => validatorCompiler({ ...part, schema: compiled() })(data)
  })
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    // A transaction is built field by field, so it has nothing to strip.
    if (schema === transactionSchema) return (data) => JSON.stringify(data)
    const compiled = compileLater(schema)
    return (data) => JSON.stringify(compiled().parse(data))
  })
}
