import { createMemberStore } from './member-store'

/** What the member's address book calls the people she paid, by number or member id. It is never sent. */
const useBookNames = createMemberStore<Record<string, string>>({}, 'book-names')

export function keepBookName(payee: string, name: string | undefined): void {
  if (name) useBookNames.setState({ [payee]: name })
}

export function useBookName(payee: string | null | undefined): string | undefined {
  return useBookNames((names) => names[payee ?? ''])
}
