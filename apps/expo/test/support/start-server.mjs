import { tsImport } from 'tsx/esm/api'

export default async function startServer() {
  const { launchDemo } = await tsImport('@snp/server/testing', import.meta.url)
  globalThis.server = await launchDemo()
  process.env.TEST_SERVER_URL = globalThis.server.url
}
