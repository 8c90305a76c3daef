import { demoRoutes, type SampleMember } from '@snp/contract'
import { call } from '../services/http'
import { useServer } from '../stores/server'
import { useRead } from './core/reads'
import { beginSession } from './session'

/** Only a demo has any. */
export function useSamples(): SampleMember[] {
  const isDemo = useServer((server) => server.isDemo)
  const read = useRead({
    key: ['samples'],
    read: () => call(demoRoutes.samples),
    isEnabled: isDemo,
  })
  return read.data?.items ?? []
}

export async function enterAsSample(id: string): Promise<void> {
  const { token } = await call(demoRoutes.enterAsSample, { params: { id } })
  await beginSession(token)
}
