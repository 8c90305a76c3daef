/** Set only for each of the two phones on the demo's page. No other page may put the app in a frame. */
export const demoFrame: { name: string; sampleId: string } | null = window.frameElement && {
  name: window.name,
  sampleId: window.frameElement.getAttribute('data-sample') ?? '',
}
