/* The sheet previews paper, so it is dark on white in both colour schemes. */
.sheet {
  width: 100%;
  max-width: 210mm;
  margin-inline: auto;
  padding: 16mm;
  border-radius: var(--mantine-radius-sm);
  background: white;
  box-shadow: var(--mantine-shadow-sm);
  color: var(--mantine-color-black);
  overflow-wrap: anywhere;
}

.sheet h3,
.sheet dt {
  color: var(--mantine-color-gray-6);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.sheet h3 {
  margin: 1.5rem 0 0.5rem;
  break-after: avoid;
}

.heading {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-bottom: 1rem;
  border-bottom: 2px solid;
}

.heading h2 {
  flex: 1;
  margin: 0;
  font-size: 1.5rem;
  font-weight: 800;
}

.stamp {
  padding: 0.25rem 0.625rem;
  border: 1.5px solid;
  border-radius: var(--mantine-radius-xs);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.fields {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 1rem 1.5rem;
  margin: 0;
  padding-block: 1.5rem;
  border-bottom: 1px solid var(--mantine-color-gray-4);
}

.fields dd {
  margin: 0;
  font-weight: 600;
}

.summary {
  margin: 0;
  white-space: pre-wrap;
}

.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;
}

.photos img {
  max-width: 100%;
  max-height: 110mm;
  break-inside: avoid;
}

.footnote {
  margin: 2rem 0 0;
  padding-top: 1rem;
  border-top: 1px solid var(--mantine-color-gray-4);
  color: var(--mantine-color-gray-6);
  font-size: var(--mantine-font-size-xs);
}

@media print {
  .sheet {
    max-width: none;
    padding: 0;
    box-shadow: none;
  }
}
