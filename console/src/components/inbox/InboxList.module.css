.scrollArea {
  flex: 1;
  overflow-y: auto;
  border-top: 1px solid var(--qapha-border);
  scrollbar-width: thin;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
  border-bottom: 1px solid var(--qapha-border);
}

.link {
  display: block;
  padding: 0.8125rem var(--mantine-spacing-lg);
  color: inherit;
  text-decoration: none;
}

.row:hover .link {
  background: var(--mantine-color-default-hover);
}

.link:focus-visible {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}

.row .link[aria-current='true'] {
  background: var(--qapha-selected);
  box-shadow: inset 3px 0 var(--mantine-primary-color-filled);
}

.checkbox {
  position: absolute;
  right: var(--mantine-spacing-lg);
  bottom: 0.875rem;
  opacity: 0;
}

.row:hover .checkbox,
.row:has(:focus-visible) .checkbox,
.list:has(:checked) .checkbox {
  opacity: 1;
}

@media (hover: none) {
  .checkbox {
    opacity: 1;
  }
}
