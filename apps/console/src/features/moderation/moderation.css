.cases,
.words,
.grounds {
  list-style: none;
}
.cases,
.words {
  padding: 0;
}
.grounds {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
}
.photos img {
  max-width: 100%;
  height: calc(1.5 * var(--size-textArea));
  border-radius: var(--radius-control);
  object-fit: contain;
}
.answered {
  gap: var(--space-xs);
  margin: 0;
  padding-inline-start: var(--space-lg);
  border-inline-start: var(--hairline);
  border-inline-start-width: var(--space-xs);
  .photos img {
    height: var(--size-textArea);
  }
}
.words li {
  display: flex;
  align-items: center;
  padding-left: var(--space-lg);
  border: var(--hairline);
  border-radius: var(--radius-round);
  background: var(--card);
  .button {
    flex: none;
    border-radius: inherit;
  }
}
