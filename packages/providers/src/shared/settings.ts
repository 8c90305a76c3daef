import { z } from 'zod'

/** An http or https address, given back with no slash at its end. */
export const addressSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an http or https address' })
  .transform((address) => address.replace(/\/+$/, ''))

/** Credentials cross the network only under TLS. */
export const secureAddressSchema = addressSchema.refine((address) => {
  const { protocol, hostname } = new URL(address)
  return protocol === 'https:' || ['127.0.0.1', '[::1]', 'localhost'].includes(hostname)
}, 'must be an https address')
