/** Browsers read alerts and live regions aloud by themselves. */
export function announce(_words: string): void {}
