.phone {
  display: flex;
  flex-direction: column;
  width: 22.5rem;
  height: clamp(28rem, 100vh - 10rem, 46rem);
  overflow: hidden;
  border: 0.5rem solid var(--mantine-color-dark-5);
  border-radius: 2.75rem;
  background: var(--qapha-background);
  box-shadow: var(--mantine-shadow-md);
}

.header {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-bottom: 1px solid var(--qapha-border);
  background: var(--mantine-color-body);
}

.screen {
  flex: 1;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg) var(--mantine-spacing-xl);
  overflow-y: auto;
  overflow-wrap: anywhere;
  outline-offset: -2px;
  scrollbar-width: thin;
}

.footer {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg) var(--mantine-spacing-md);
  border-top: 1px solid var(--qapha-border);
  background: var(--mantine-color-body);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-xs);
  min-height: 2.875rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--mantine-color-blue-light);
  color: var(--mantine-color-blue-light-color);
  font-weight: 700;
}

.button[data-primary] {
  background: var(--mantine-color-blue-filled);
  color: var(--mantine-color-white);
}
