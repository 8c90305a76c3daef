// Writes the service worker with which a browser that has been here before opens offline.
import { generateSW } from 'workbox-build'

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['index.html', '**/{index,signed-in}-*.js', '**/*.{woff2,wav}'],
  // These have their content's hash in their name, so the browser's own copy is used.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: 'dist/worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  // The server's page comes first, so that a new release shows at the next load.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: {
        precacheFallback: { fallbackURL: 'index.html' },
        // A weak network more often stays silent than fails.
        plugins: [
          {
            requestWillFetch: ({ request }) =>
              new Request(request, { signal: AbortSignal.timeout(3000) }),
          },
        ],
      },
    },
  ],
})
