/**
 * Parses JSON that this app wrote itself, and takes its shape on trust: checking it would load
 * the schemas before the first screen.
 */
export const parseOwnJson: <Value>(text: string) => Value = JSON.parse;
