.pane {
  --gutter: clamp(1rem, 1.6vw, 1.5rem);

  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) clamp(14rem, 18.5vw, 20rem);
}

.header {
  display: grid;
  grid-column: 1 / -1;
  align-items: center;
  min-height: 5rem;
  padding: var(--mantine-spacing-xs) var(--gutter);
  border-bottom: 1px solid var(--qapha-border);
  background: var(--mantine-color-body);
}

.conversation {
  display: flex;
  flex-direction: column;
}

.thread {
  flex: 1;
  min-height: 8rem;
  padding: var(--gutter) 0.625rem var(--mantine-spacing-md) var(--gutter);
  overflow-y: auto;
  outline-offset: -2px;
  scrollbar-width: thin;
}

.footer {
  padding: 0.25rem 0.625rem var(--gutter) var(--gutter);
}

.details {
  position: relative;
  padding: var(--gutter) var(--gutter) var(--gutter) 0.625rem;
  overflow-y: auto;
  scrollbar-width: thin;
}
