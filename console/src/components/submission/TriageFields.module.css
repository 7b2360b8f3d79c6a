.menuButton {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: calc(100% + 1rem);
  margin: -0.125rem -0.5rem;
  padding: 0.1875rem 0.5rem;
  border-radius: var(--mantine-radius-sm);
  font: inherit;
}

.menuButton:hover,
.menuButton[aria-expanded='true'] {
  background: var(--mantine-color-gray-light);
}

.menuButton:focus-visible {
  outline-offset: -2px;
}

.menuButton[data-priority='urgent'] {
  color: var(--mantine-color-red-light-color);
}

.menuButton svg {
  color: var(--mantine-color-dimmed);
}
