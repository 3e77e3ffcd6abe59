// A browser can only buzz, which feels like an alarm rather than a tick.
export function tapHaptic(): void {}

export function successHaptic(): void {}
