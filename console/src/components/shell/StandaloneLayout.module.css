.layout {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-xl);
  min-height: 100dvh;
  padding: var(--mantine-spacing-xl);
  background:
    radial-gradient(60rem 36rem at 50% -10%, rgb(45 90 240 / 0.4), transparent 70%),
    var(--qapha-sidebar);
}
