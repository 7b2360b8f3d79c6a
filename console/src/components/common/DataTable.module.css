.card {
  position: relative;
  overflow-x: auto;
}

.header {
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

.cell {
  max-width: 28rem;
  overflow-wrap: break-word;
}
