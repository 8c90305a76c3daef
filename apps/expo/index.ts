import { App } from '@snp/app'
import { registerRootComponent } from 'expo'

registerRootComponent(App)

// Only a built web app has the worker, and only on HTTPS or loopback may a browser run it.
if (!__DEV__) void navigator.serviceWorker?.register('/app/worker.js')
