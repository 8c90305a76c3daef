import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'
import { queryClient } from '../data/core/client'
import { resumeSession } from '../data/session'
import { watchConnection } from './connection'
import { ThemeProvider } from './theme'

export function Provider({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    void resumeSession()
    return watchConnection()
  }, [])

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>{children}</ThemeProvider>
    </QueryClientProvider>
  )
}
