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
  > section {
    flex: 0 1 var(--size-roomyPhone);
  }
}

.phone {
  min-height: var(--size-column);
  padding: var(--space-margin);
  border: var(--stroke-ring) solid var(--line);
  border-radius: var(--radius-sheet);
  img {
    width: 100%;
    aspect-ratio: 8 / 5;
    border-radius: var(--radius-card);
  }
  ul,
  ol {
    padding-left: var(--space-xl);
  }
  li + li {
    margin-top: var(--space-sm);
  }
  blockquote {
    padding-left: var(--space-lg);
    border-left: var(--stroke-focus) solid var(--accent);
  }
  pre,
  code {
    border-radius: var(--space-xs);
    background: var(--sunken);
    white-space: pre-wrap;
  }
  pre {
    padding: var(--space-md);
  }
  hr {
    width: 100%;
    border: 0;
    border-top: var(--hairline);
  }
}
