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

@page {
  size: A4;
  margin: 16mm;
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    background: none;
  }

  nav[aria-label='Main'],
  [data-portal] {
    display: none;
  }
}
