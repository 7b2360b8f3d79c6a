.composer {
  --accent-color: var(--mantine-color-blue-filled);
  --hint-color: var(--mantine-color-dimmed);

  padding: var(--mantine-spacing-md);
  border: 1px solid var(--qapha-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  box-shadow: var(--mantine-shadow-sm);
}

.composer[data-mode='note'] {
  --accent-color: var(--mantine-color-amber-filled);
  --hint-color: var(--mantine-color-amber-light-color);

  background: var(--mantine-color-amber-light);
}

.composer:has(textarea:focus) {
  outline: 2px solid var(--accent-color);
}

.composer .input {
  padding-inline: 0.25rem;
  border-radius: 0;
  box-shadow: none;
  font-weight: 500;
}

.input::placeholder,
.hint {
  color: var(--hint-color);
}
