import { type CopyJob, copyTracks } from './tracks'

// A program of its own, which `copyTracksApart` runs.
process.stdout.write(await copyTracks(JSON.parse(process.argv[2] ?? '') as CopyJob))
