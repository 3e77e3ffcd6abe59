.entry {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  a {
    color: inherit;
    text-decoration: none;
    &:hover {
      text-decoration: underline;
    }
    &::after {
      content: '';
      position: absolute;
      inset: 0;
    }
  }
  .row {
    margin-top: var(--space-xs);
  }
  .thumbnail {
    display: grid;
    flex: none;
    place-items: center;
    width: min(var(--size-textArea), 22vw);
    aspect-ratio: 8 / 5;
    border-radius: var(--radius-control);
    background: var(--sunken);
    color: var(--soft);
  }
}

.desk {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-xxl);
  > .stack {
    flex: 1 1 var(--size-roomyPhone);
  }
  textarea {
    min-height: calc(3 * var(--size-textArea));
    field-sizing: content;
  }
  > section {
    flex: 0 1 var(--size-roomyPhone);
  }
}

@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf');
}

.phone {
  min-height: var(--size-column);
  padding: var(--space-margin);
  border-radius: var(--radius-sheet);
  outline: var(--stroke-focus) solid var(--line);
  font: var(--text-prose) var(--serif);
  header {
    display: grid;
    gap: var(--space-sm);
    margin-bottom: var(--space-sm);
  }
  .kicker {
    color: var(--tint);
    font: 600 var(--text-small) var(--sans);
  }
  img {
    width: 100%;
    margin-bottom: var(--space-sm);
    border-radius: var(--radius-card);
  }
  h3 {
    font: 500 var(--text-section) var(--serif);
  }
  h3,
  h4 {
    margin: var(--space-md) 0 calc(-1 * var(--space-sm));
  }
  ul,
  ol {
    padding-left: var(--space-xl);
  }
  li + li {
    margin-top: var(--space-sm);
  }
  ::marker {
    color: var(--tint);
  }
  blockquote {
    margin: var(--space-sm) 0;
    padding-left: var(--space-lg);
    border-left: var(--stroke-bold) solid var(--tint);
  }
  pre,
  code {
    font: var(--text-body) monospace;
    white-space: pre-wrap;
  }
  pre {
    padding: var(--space-lg);
    border-radius: var(--radius-control);
    background: var(--sunken);
  }
  hr {
    width: var(--size-control);
    margin: var(--space-lg) auto;
    border: 0;
    border-top: var(--stroke-control) solid var(--tint);
  }
}

.row.choices {
  gap: var(--space-lg) var(--space-xxl);
}
