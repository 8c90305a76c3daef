// Held at 1.5: the first release with its own types, 1.6, crashes Node 20 on import.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean
}
