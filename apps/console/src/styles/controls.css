.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--size-touch);
  min-height: var(--size-touch);
  padding: 0 var(--space-lg);
  border: var(--stroke-hairline) solid var(--edge);
  border-radius: var(--radius-control);
  background: none;
  color: var(--accent);
  font: 600 var(--text-body) var(--sans);
  text-decoration: none;
  cursor: pointer;
  &:hover {
    background: var(--sunken);
  }
  &:active {
    opacity: var(--opacity-pressed);
  }
  &:disabled,
  &[aria-disabled='true'] {
    opacity: var(--opacity-disabled);
    cursor: default;
  }
}
.button.primary,
.chip:has(:checked) {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}
.button.quiet,
.button.danger {
  padding: 0 var(--space-md);
  border-color: transparent;
}
.button.danger {
  color: var(--danger);
}
.button.destructive {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--onAccent);
}

.field {
  display: grid;
  gap: var(--space-xs);
  padding: 0;
  border: 0;
  > label,
  > legend,
  > .label {
    padding: 0;
    font: 600 var(--text-small) var(--sans);
  }
  > legend {
    margin-bottom: var(--space-xs);
  }
  > input,
  > textarea {
    width: 100%;
    min-height: var(--size-control);
    padding: var(--space-md);
    border: var(--stroke-hairline) solid var(--edge);
    border-radius: var(--radius-control);
    background: var(--card);
    color: inherit;
    font: var(--text-input) var(--sans);
    resize: vertical;
  }
  > [aria-invalid='true'] {
    border-color: var(--danger);
  }
}

.chip {
  position: relative;
  border-radius: var(--radius-round);
  color: var(--ink);
  font: var(--text-small) var(--sans);
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: inherit;
  }
}

.switch {
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch);
  cursor: pointer;
  input {
    width: var(--size-switchWidth);
    height: var(--size-checkbox);
    margin: 0;
    border-radius: var(--radius-round);
    appearance: none;
    cursor: inherit;
    background: radial-gradient(circle closest-side, var(--card) 78%, transparent 84%) left /
      var(--size-checkbox) no-repeat var(--edge);
    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }
  @media (forced-colors: active) {
    input {
      appearance: auto;
    }
  }
}

.badge,
.count {
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
  background: var(--sunken);
  color: var(--soft);
  font: 600 var(--text-caption) var(--sans);
}
.badge.good {
  color: var(--accent);
}
.badge.waiting {
  color: var(--late);
}
.count {
  padding: 0 var(--space-sm);
  background: var(--accent);
  color: var(--onAccent);
}

dialog {
  width: var(--size-dialog);
  max-width: calc(100% - var(--space-xxl));
  padding: var(--space-xl);
  border: var(--hairline);
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: inherit;
  &.wide {
    width: var(--size-column);
  }
  &::backdrop {
    background: var(--scrim);
  }
}

.toast {
  position: fixed;
  inset: auto var(--space-margin) var(--space-margin);
  display: flex;
  align-items: center;
  max-width: var(--size-dialog);
  margin: auto;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--ink);
  color: var(--paper);
  p {
    padding: var(--space-sm) 0;
  }
  .button {
    flex: none;
    background: none;
    color: inherit;
    outline-color: currentColor;
  }
}

/* Set by `guardAgainstDoubleClicks`. */
.just-clicked :is(button, a, label) {
  pointer-events: none;
}
