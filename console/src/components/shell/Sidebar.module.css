.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 15.25rem;
  overflow: hidden;
  background: var(--qapha-sidebar);
  color-scheme: dark;
}

.brand {
  flex: none;
  padding: 1.25rem;
  white-space: nowrap;
}

.sections {
  flex: 1;
  padding: 0.125rem 0.875rem;
  overflow: hidden auto;
  scrollbar-width: thin;
}

.heading {
  padding: 1rem 0.75rem 0.25rem;
  color: var(--mantine-color-gray-5);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.625rem;
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--mantine-color-gray-4);
  font-weight: 500;
  text-decoration: none;
}

.link:hover {
  background: rgb(255 255 255 / 0.08);
}

.link:focus-visible {
  outline: 2px solid white;
  outline-offset: -2px;
}

.link[aria-current='page'] {
  background: var(--mantine-color-blue-6);
  color: white;
  font-weight: 700;
}

.label {
  flex: 1;
  min-width: 0;
}

.count {
  font-size: var(--mantine-font-size-sm);
}

.footer {
  display: flex;
  gap: 0.125rem;
  padding: 0.625rem 0.875rem;
  border-top: 1px solid rgb(255 255 255 / 0.1);
}

.account {
  flex: 1;
  gap: 0.625rem;
  min-width: 0;
  padding: 0.4375rem;
}

@media (height < 50em) {
  .link {
    min-height: 2.25rem;
  }
}

/* Narrow windows get an icon rail, so that the inbox keeps both panes. */
@media (width < 80em) {
  .sidebar {
    width: 4.625rem;
  }

  .brand {
    width: 4.25rem;
    padding-inline: 0.9375rem;
    overflow: hidden;
  }

  .heading {
    height: 1px;
    margin: 0.625rem 0.5rem;
    padding: 0;
    overflow: hidden;
    background: rgb(255 255 255 / 0.15);
  }

  .label,
  .count {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .footer {
    flex-direction: column;
  }
}
