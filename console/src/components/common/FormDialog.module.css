/* Keeps a focused field clear of the sticky header and footer. */
.content {
  scroll-padding-block: 5rem 6.5rem;
}

.body {
  padding-bottom: 0;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-top: var(--mantine-spacing-xs);
  margin-inline: calc(-1 * var(--mantine-spacing-xl));
  padding: var(--mantine-spacing-md) var(--mantine-spacing-xl) var(--mantine-spacing-xl);
  background: var(--mantine-color-body);
}
