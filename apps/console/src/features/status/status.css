.server-check {
  display: grid;
  gap: var(--space-xs);
  overflow-wrap: anywhere;
  h2 {
    flex: 1;
    font: 600 var(--text-body) var(--sans);
  }
  .verdict {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
    color: var(--soft);
    font: 600 var(--text-caption) var(--sans);
  }
  &[data-verdict='ok'] .verdict {
    color: var(--accent);
  }
  &[data-verdict='fail'] .verdict {
    color: var(--danger);
  }
}
