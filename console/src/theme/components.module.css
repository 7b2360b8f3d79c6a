.button {
  --button-height-sm: 2.625rem;
  --button-height-xs: 2.125rem;
  font-weight: 700;
}

.inputWrapper {
  --input-height-sm: 2.625rem;
  --input-height-xs: 2.125rem;
}

.input {
  text-overflow: ellipsis;
}

.input:focus,
.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.choice:not(:checked, :disabled) {
  border-color: var(--mantine-color-placeholder);
}

.label {
  margin-bottom: 0.25rem;
  font-weight: 600;
}

.hint {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.menuDropdown {
  max-height: 22rem;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.menuItem {
  padding-block: 0.5rem;
  border-radius: var(--mantine-radius-sm);
  font-weight: 500;
}

.dialogHeader {
  padding-bottom: var(--mantine-spacing-sm);
}

.dialogTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
