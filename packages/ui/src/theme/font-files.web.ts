// The Latin subsets are a fifteenth of the full files; other letters come from the system's font.
export const fontFiles = {
  Inter400: require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
  Inter600: require('@fontsource/inter/files/inter-latin-600-normal.woff2'),
  Inter700: require('@fontsource/inter/files/inter-latin-700-normal.woff2'),
}

export function fontStack(family: keyof typeof fontFiles): string {
  return `${family}, system-ui, sans-serif`
}
