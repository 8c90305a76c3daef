import type { FastifyInstance } from 'fastify'
import { AggregatorRegistry, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'

const secondsBuckets = [0.005, 0.025, 0.1, 0.5, 2, 10]

/** Measures this process, and returns what reads the figures. */
export function measureProcess(app: FastifyInstance): () => Promise<object[]> {
  const registry = new Registry()
  const registers = [registry]
  collectDefaultMetrics({ register: registry })
  const sockets = new Gauge({ name: 'snp_sockets', help: 'Sockets open on this node', registers })
  const requests = new Histogram({
    name: 'snp_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: secondsBuckets,
    registers,
  })
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url ?? 'unknown'
    requests.observe({ method, route, status: statusCode }, elapsedTime / 1000)
    done()
  })

  return async () => {
    sockets.set(app.websocketServer.clients.size)
    // prom-client omits the process's start time when it adds processes up, so keep the first
    // one's.
    return (await registry.getMetricsAsJSON()).map((metric) =>
      metric.aggregator === 'omit' ? { ...metric, aggregator: 'first' } : metric,
    )
  }
}

/** The figures of a node's processes as one, in Prometheus's format. */
export function addUpProcesses(figures: object[][]): Promise<string> {
  return AggregatorRegistry.aggregate(figures).metrics()
}
