import { createContext, useContext } from 'react'

/** The few words that the kit's own controls need, in the app's language. */
export interface Labels {
  close: string
  cancel: string
  erase: string
  loading: string
}

export const LabelsContext = createContext<Labels>({
  close: '',
  cancel: '',
  erase: '',
  loading: '',
})

export function useLabels(): Labels {
  return useContext(LabelsContext)
}
