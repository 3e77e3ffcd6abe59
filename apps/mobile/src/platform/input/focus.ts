// A phone's own navigation and screen reader move the focus, and keep it in view.

export function focusOpenScreen(): void {}

export function keepFocusInView(): void {}

export const skipToContent: (() => void) | undefined = undefined;
