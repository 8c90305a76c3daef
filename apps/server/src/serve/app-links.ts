import type { Api } from '@snp/api'
import { heldLinkPrefix } from '@snp/contract'
import { z } from 'zod'

const fingerprintPattern = '[0-9a-f]{2}(:[0-9a-f]{2}){31}'

export const appLinksSettingsSchema = z.object({
  ANDROID: z
    .object({
      ID: z
        .string()
        .regex(/^\w+(\.\w+)+$/, 'must be an application id, such as example.wallet.app'),
      FINGERPRINTS: z
        .string()
        .regex(
          new RegExp(`^${fingerprintPattern}(\\s*,\\s*${fingerprintPattern})*$`, 'i'),
          'must be SHA-256 fingerprints as keytool prints them, with commas between them',
        )
        .transform((list) => list.toUpperCase().split(/\s*,\s*/)),
    })
    .optional(),
  IOS_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}(\.[\w-]+){2,}$/, 'must be the team id, a dot and the bundle id')
    .optional(),
})

/** The two files by which a phone checks that the app may open this server's links. */
export function serveAppLinks(
  app: Api['app'],
  { ANDROID, IOS_ID }: z.infer<typeof appLinksSettingsSchema>,
): void {
  function serve(name: string, content: object): void {
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content)
  }
  if (ANDROID) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID.ID,
          sha256_cert_fingerprints: ANDROID.FINGERPRINTS,
        },
      },
    ])
  }
  if (IOS_ID) {
    // Android has these paths in apps/expo/app.config.ts.
    const components = [{ '/': '/app/*' }, { '/': `${heldLinkPrefix}*` }]
    serve('apple-app-site-association', {
      applinks: { details: [{ appIDs: [IOS_ID], components }] },
    })
  }
}
