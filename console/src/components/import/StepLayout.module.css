.start {
  outline: none;
  scroll-margin-top: var(--mantine-spacing-xl);
}

.actions {
  position: sticky;
  bottom: calc(-1 * var(--mantine-spacing-sm));
  z-index: 2;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border: 1px solid var(--qapha-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  box-shadow: var(--mantine-shadow-md);
}
