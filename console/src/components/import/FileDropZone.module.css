.zone {
  border: 2px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
}

.zone[data-dragging] {
  border-color: var(--mantine-primary-color-filled);
  background: var(--mantine-color-blue-light);
}
