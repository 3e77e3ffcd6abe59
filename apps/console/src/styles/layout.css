.stack {
  display: grid;
  align-content: start;
  gap: var(--space-lg);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.row.end {
  justify-content: end;
}
.grow {
  flex: 1 1 calc(2 * var(--size-textArea));
}

.card,
.list {
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}
.card,
.notice {
  padding: var(--space-margin);
}
.notice {
  border-radius: var(--radius-card);
  background: var(--sunken);
}
.list {
  padding: 0 var(--space-lg);
  list-style: none;
  > li {
    padding: var(--space-md) 0;
  }
  > li + li {
    border-top: var(--hairline);
  }
}

.page {
  display: grid;
  gap: var(--space-xl);
  max-width: calc(var(--size-column) + 2 * var(--size-textArea));
  margin: 0 auto;
  padding: var(--space-xxl) var(--space-margin) var(--size-textArea);
  &.wide {
    max-width: calc(2 * var(--size-column));
  }
}
.page-head {
  gap: var(--space-lg);
  > .grow {
    flex-basis: var(--size-roomyPhone);
  }
}

.empty {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxxl) 0;
  text-align: center;
  .lucide {
    width: var(--icon-hero);
    height: var(--icon-hero);
    color: var(--accent);
    stroke-width: var(--stroke-hairline);
  }
}
.skeleton {
  display: grid;
  gap: var(--space-md);
  > div {
    height: var(--size-textArea);
    border-radius: var(--radius-card);
    background: var(--sunken);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  .mark {
    display: grid;
    flex: none;
    place-items: center;
    width: var(--size-touch);
    height: var(--size-touch);
    border-radius: var(--radius-control);
    background: var(--accent);
    color: var(--onAccent);
  }
}

.entrance {
  display: grid;
  max-width: var(--size-dialog);
  margin: 12vh auto 0;
  .brand {
    padding: 0 var(--space-margin);
  }
  .page {
    width: 100%;
  }
}

.rail {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-bottom: var(--hairline);
  background: var(--card);
  nav {
    display: flex;
    flex: 1 0 100%;
    flex-wrap: wrap;
    order: 1;
  }
  nav a {
    position: relative;
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    align-items: center;
    gap: var(--space-xs);
    min-height: var(--size-touch);
    padding: var(--space-sm);
    border-radius: var(--radius-control);
    color: var(--soft);
    font: var(--text-caption) var(--sans);
    text-decoration: none;
    &:hover,
    &[aria-current] {
      background: var(--sunken);
    }
    &[aria-current] {
      color: var(--accent);
      font-weight: 600;
    }
  }
  .count {
    position: absolute;
    top: var(--space-xs);
    right: var(--space-xs);
  }
  .account p {
    display: none;
  }
}

/* The app's `wideWindow`, which a media query cannot read from a variable. */
@media (width >= 900px) {
  .shell {
    display: grid;
    grid-template-columns: 16rem 1fr;
    > main {
      padding: 0 var(--space-md);
    }
  }
  .rail {
    position: sticky;
    top: 0;
    flex-flow: column;
    gap: var(--space-xl);
    height: 100vh;
    padding: var(--space-xxl) var(--space-lg) var(--space-lg);
    overflow-y: auto;
    border-right: var(--hairline);
    border-bottom: 0;
    nav {
      flex: 1;
      flex-flow: column;
      order: 0;
      gap: var(--space-xs);
    }
    nav a {
      flex: none;
      flex-direction: row;
      gap: var(--space-md);
      padding: var(--space-md);
      font: var(--text-body) var(--sans);
    }
    .count {
      position: static;
      margin-left: auto;
    }
    .account p {
      display: block;
      padding: 0 var(--space-md);
    }
  }
}

.sticky-end {
  position: sticky;
  bottom: calc(-1 * var(--space-xl));
  margin-bottom: calc(-1 * var(--space-xl));
  padding: var(--space-lg) 0;
  background: var(--card);
}
