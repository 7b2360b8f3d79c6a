.pill {
  height: 2.25rem;
  padding-inline: 0.875rem;
  border: 1px solid var(--qapha-border);
  border-radius: 999px;
  background: var(--mantine-color-body);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  white-space: nowrap;
}

.pill:hover {
  background: var(--mantine-color-gray-light);
}

.pill[aria-pressed='true'] {
  border-color: transparent;
  background: var(--mantine-color-text);
  color: var(--mantine-color-body);
}
