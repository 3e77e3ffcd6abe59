/** The page's style sheet has the browser do it. */
export function hyphenated(text: string): string {
  return text;
}
