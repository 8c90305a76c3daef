import { App } from '@snp/app'
import { registerRootComponent } from 'expo'

registerRootComponent(App)
