body {
  background: var(--qapha-background);
  /* The typeface has a narrow space, which runs words together at small sizes. */
  word-spacing: 0.06em;
}

button,
input,
select,
textarea {
  word-spacing: inherit;
}
