/** Encloses `text` in Unicode isolate marks, which keep it left to right inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
