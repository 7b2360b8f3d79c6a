.steps {
  display: flex;
  gap: var(--mantine-spacing-sm);
  margin: 0;
  padding: 0;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  color: var(--mantine-color-dimmed);
  font-weight: 700;
}

.step:not(:last-child)::after {
  width: 4rem;
  margin-left: 0.25rem;
  border-top: 2px solid var(--qapha-border);
  content: '';
}

.step[aria-current],
.step[data-complete] {
  color: var(--mantine-color-text);
}

.marker {
  display: grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
  background: var(--mantine-color-gray-light);
  color: var(--mantine-color-gray-light-color);
  font-size: var(--mantine-font-size-xs);
}

.step[aria-current] .marker {
  background: var(--mantine-primary-color-filled);
  color: var(--mantine-color-white);
}

.step[data-complete] .marker {
  background: var(--mantine-color-green-light);
  color: var(--mantine-color-green-light-color);
}
