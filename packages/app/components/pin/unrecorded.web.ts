/** A page cannot keep itself out of a recording. */
export function useUnrecorded(): void {}
