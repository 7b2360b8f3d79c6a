.shell {
  display: flex;
  height: 100dvh;
}

.content {
  position: relative;
  flex: 1;
  min-width: 0;
  overflow: auto;
  outline: none;
}

.skipLink {
  position: fixed;
  top: var(--mantine-spacing-xs);
  left: var(--mantine-spacing-xs);
  z-index: var(--mantine-z-index-max);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-body);
  color: var(--mantine-color-anchor);
  font-weight: 700;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

@media print {
  .shell {
    display: block;
    height: auto;
  }

  .content {
    overflow: visible;
  }

  .skipLink {
    display: none;
  }
}
