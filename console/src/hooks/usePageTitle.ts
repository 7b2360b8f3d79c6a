import { useDocumentTitle } from '@mantine/hooks';

/** `title` enters the browser history, so it must not contain a reference or citizen text. */
export function usePageTitle(title: string): void {
  useDocumentTitle(`${title} · Qapha`);
}
