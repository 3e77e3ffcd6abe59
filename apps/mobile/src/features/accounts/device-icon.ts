const COMPUTER = /(?:^| on )(?:Windows|macOS|Linux|Chrome OS)$/;

/** A browser's label ends in its system, as in "Firefox on Windows". The app's is a phone's model. */
export function deviceIcon(label: string | null): 'laptop' | 'smartphone' {
  return COMPUTER.test(label ?? '') ? 'laptop' : 'smartphone';
}
