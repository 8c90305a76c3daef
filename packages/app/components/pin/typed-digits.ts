/** A phone has no keyboard beside the keypad; the web twin listens to a real one. */
export function useTypedDigits(_onDigit: (digit: string) => void, _onErase: () => void): void {}
