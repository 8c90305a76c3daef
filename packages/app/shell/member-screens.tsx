export { SignedIn as MemberScreens } from './signed-in'

// A phone has every screen in its bundle, so there is nothing to fetch.

export async function resumeMemberScreens(): Promise<void> {}

export function useMemberScreensAhead(): void {}
