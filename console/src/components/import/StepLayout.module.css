/* Keeps a focused field clear of the sticky actions. */
.step :is(input, select) {
  scroll-margin-bottom: 6rem;
}

.start {
  outline: none;
  scroll-margin-top: var(--mantine-spacing-xl);
}

.actions {
  position: sticky;
  bottom: calc(-1 * var(--mantine-spacing-xl));
  z-index: 2;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border: 1px solid var(--qapha-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  box-shadow: var(--mantine-shadow-md);
}
