.page {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-xl);
  min-height: 5rem;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-xl);
  border-bottom: 1px solid var(--qapha-border);
  background: var(--mantine-color-body);
}

.heading {
  min-width: 0;
  overflow-wrap: anywhere;
}

.parentLink {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
}

.body {
  position: relative;
  flex: 1;
  padding: var(--mantine-spacing-xl);
  overflow-y: auto;
  outline-offset: -2px;
}

@media print {
  .page {
    display: block;
  }

  .header {
    display: none;
  }

  .body {
    padding: 0;
    overflow: visible;
  }
}
