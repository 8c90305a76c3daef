import { checkStore, createDiskStore, createS3Store, type Deps, isFfmpegInstalled } from '@snp/api'
import { secureAddressSchema } from '@snp/providers/real'
import { z } from 'zod'
import { startupProblem } from '../problem'

export const s3SettingsSchema = z.object({
  URL: secureAddressSchema,
  BUCKET: z.string(),
  REGION: z.string().default('us-east-1'),
  ACCESS_KEY_ID: z.string(),
  SECRET_ACCESS_KEY: z.string(),
})

type S3Settings = z.infer<typeof s3SettingsSchema> | undefined

export async function openStore(s3: S3Settings, dataDir: string): Promise<Deps['files']> {
  const files = s3
    ? createS3Store(
        {
          endpoint: s3.URL,
          bucket: s3.BUCKET,
          region: s3.REGION,
          accessKeyId: s3.ACCESS_KEY_ID,
          secretAccessKey: s3.SECRET_ACCESS_KEY,
        },
        dataDir,
      )
    : createDiskStore(dataDir)
  await checkStore(files).catch((error: Error) => {
    throw startupProblem(`Cannot keep files in ${s3 ? 'S3_BUCKET' : dataDir}: ${error.message}`)
  })
  return files
}

/** The file store and ffmpeg. Either one failing stops the start, not a member's first upload. */
export async function openMedia(
  s3: S3Settings,
  dataDir: string,
): Promise<Pick<Deps, 'files' | 'hasFfmpeg'>> {
  if (!(await isFfmpegInstalled())) {
    throw startupProblem('ffmpeg is not on PATH. Install it: videos need it for their small copy.')
  }
  return { files: await openStore(s3, dataDir), hasFfmpeg: true }
}
