import { inspectRecording } from './inspect'
import { writePicture } from './picture'
import { copyTracks } from './tracks'

// A program of its own, which `decode` starts and sends one task at a time.

const tasks = { writePicture, inspectRecording, copyTracks }
export type Tasks = typeof tasks

/** An error travels as its fields, so that a refusal or a full disk is still known as one. */
export type Answer = { result: unknown } | { error: object }

process.on('message', async ({ name, job }: { name: keyof Tasks; job: never }) => {
  const answer: Answer = await tasks[name](job).then(
    (result) => ({ result }),
    (error: Error) => ({ error: { ...error, message: error.message } }),
  )
  process.send?.(answer)
})
process.on('disconnect', () => process.exit())
