const takers = new Set<() => void>()

// Escape does in a browser what the back button does on Android.
document.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') [...takers].pop()?.()
})

export function takeBackPress(handle: () => void): () => void {
  takers.add(handle)
  return () => void takers.delete(handle)
}
