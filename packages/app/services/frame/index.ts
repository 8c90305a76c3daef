/** Set only in a browser, for each of the two phones on the demo's page. */
export const demoFrame: { name: string; sampleId: string } | null = null
