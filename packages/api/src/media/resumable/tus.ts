import { randomUUID } from 'node:crypto'
import { type UploadQuery, uploadPartType, uploadRoutes } from '@snp/contract'
import { uploads } from '@snp/db'
import { DataStore, ERRORS, MemoryLocker, Server, Upload } from '@tus/server'
import { eq } from 'drizzle-orm'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Caller } from '../../platform/callers'
import type { Deps } from '../../platform/deps'
import { type Refusal, refuse } from '../../platform/refusal'
import { countBytes, countUpload, withBody } from '../admit'
import { cleanFileName } from '../file-name'
import { released } from '../ownership'
import { checkSize } from '../receive'
import { addPart, findUpload, keptUntil } from './parts'

interface TusCall {
  caller: Caller
  query?: UploadQuery
  request: FastifyRequest
  reply: FastifyReply
}

/** Ends a request that hangs on this node, keeping its bytes, when the phone comes back. */
const locker = new MemoryLocker()
const hangingRequestMs = 200

/** One member's uploads, in the database and the file store that every node shares. */
function storeOf(deps: Deps, { caller, query = {} }: TusCall): DataStore {
  return Object.assign(new DataStore(), {
    async create(upload) {
      const { id, size: sizeBytes } = upload
      if (!sizeBytes) throw refuse('media_empty')
      const options = { ...query, name: cleanFileName(query.name ?? '') }
      checkSize(options.as ?? 'video', sizeBytes)
      await countUpload(deps, caller)
      await countBytes(deps, caller, sizeBytes)
      await deps.db
        .insert(uploads)
        .values({ id, uploaderId: caller.id, options, sizeBytes, purgeAt: keptUntil(deps) })
      return upload
    },
    async getUpload(id) {
      const { sizeBytes, receivedBytes } = await findUpload(deps, caller, id)
      return new Upload({ id, size: sizeBytes, offset: receivedBytes })
    },
    write: (chunks, id, offset) => addPart(deps, caller, { id, offset, chunks }),
    async remove(id) {
      await findUpload(deps, caller, id)
      await deps.db.update(uploads).set({ purgeAt: released }).where(eq(uploads.id, id))
    },
  } satisfies Partial<DataStore>)
}

function toWebRequest({ method, params, headers, raw }: FastifyRequest): Request {
  const { id = '' } = params as { id?: string }
  const hasPart = method !== 'HEAD' && headers['content-type'] === uploadPartType
  return new Request(`http://localhost${uploadRoutes.create.path}/${id}`, {
    method,
    headers: headers as Record<string, string>,
    body: hasPart ? raw.iterator({ destroyOnReturn: false }) : null,
    duplex: 'half',
  })
}

function malformed(problem: string): Refusal {
  return refuse('upload_malformed', { problem: problem.trim().replace(/\.$/, '') })
}

/** The library refuses in plain text, and this API in codes. */
function rethrow(_: Request, error: Error | { body: string }): never {
  if (error instanceof Error && !('status_code' in error)) throw error
  if (error === ERRORS.INVALID_OFFSET) throw refuse('upload_out_of_step')
  throw malformed((error as { body: string }).body)
}

export async function answerTus(deps: Deps, call: TusCall): Promise<void> {
  const { request, reply } = call
  const server = new Server({
    path: uploadRoutes.create.path,
    datastore: storeOf(deps, call),
    locker,
    lockDrainTimeout: hangingRequestMs,
    relativeLocation: true,
    namingFunction: () => randomUUID(),
    onResponseError: rethrow,
  })
  const response = await withBody(request.raw, () => server.handleWeb(toWebRequest(request)))
  if (!response.ok) throw malformed(await response.text())
  const headers = [...response.headers].filter(([name]) => /^(tus|upload)-|^location$/.test(name))
  reply.code(response.status).headers(Object.fromEntries(headers))
}
