/* Keeps the newest entry in view when the composer grows. */
.scrollArea:has([data-kind]) {
  display: flex;
  flex-direction: column-reverse;
}

.earlierPage {
  height: 60dvh;
  padding: var(--mantine-spacing-md);
  overflow-y: auto;
  border-radius: var(--mantine-radius-lg);
  background: var(--qapha-background);
  scrollbar-width: thin;
}

.entry {
  --caption-color: var(--mantine-color-dimmed);

  padding: 0.8125rem var(--mantine-spacing-md);
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  box-shadow: var(--mantine-shadow-sm);
}

.entry[data-kind] {
  width: 88%;
}

.entry[data-kind='reply'],
.entry[data-kind='note'] {
  align-self: flex-end;
  box-shadow: none;
}

.entry[data-kind='reply'] {
  --caption-color: var(--mantine-color-blue-light-color);

  background: var(--mantine-color-blue-light);
}

.entry[data-kind='note'] {
  --caption-color: var(--mantine-color-amber-light-color);

  background: var(--mantine-color-amber-light);
}

.caption {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  margin-bottom: 0.125rem;
  color: var(--caption-color);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.body {
  font-weight: 500;
  line-height: 1.45;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.suspect {
  margin-top: var(--mantine-spacing-sm);
  padding-top: var(--mantine-spacing-sm);
  border-top: 1px solid var(--qapha-border);
}
