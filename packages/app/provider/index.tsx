import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'
import { resumeSession } from '../services/session'
import { watchConnection } from './live/connection'
import { queryClient } from './query/client'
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
