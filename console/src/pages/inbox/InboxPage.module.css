.panes {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(20.5rem, 27vw, 26rem) minmax(36rem, 1fr);
  height: 100%;
}

.listPane {
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--qapha-border);
  background: var(--mantine-color-body);
}
