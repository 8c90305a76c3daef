import '@fontsource/inter/latin-400.css'
import '@fontsource/inter/latin-600.css'
import './styles.css'
import { brand, type Palette, palettes } from '@snp/ui/palettes'
import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { createRoot } from 'react-dom/client'
import { Router } from 'wouter'
import { queryClient, useToken } from './api'
import { SignIn } from './pages/sign-in'
import { Shell } from './shell'
import { language } from './words/language'

function Console(): ReactNode {
  return useToken(({ token }) => token) ? <Shell /> : <SignIn />
}

const page = document.documentElement
page.lang = language
page.style.setProperty('--gradient', `linear-gradient(90deg, ${brand.lime}, ${brand.cyan})`)
for (const name of Object.keys(palettes.light) as (keyof Palette)[]) {
  page.style.setProperty(`--${name}`, `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`)
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <Router base='/console'>
      <Console />
    </Router>
  </QueryClientProvider>,
)
