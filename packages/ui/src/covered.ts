import { createContext } from 'react'

/** True in a screen that stays mounted under another. It must leave keys and buttons to that one. */
export const IsCoveredContext = createContext(false)
