import { useState } from 'react';
import { useSearchParams } from 'react-router';

type FilterChanges<Filters> = { [Name in keyof Filters]?: string };

const SEARCH_PARAMETER = 'q';

/**
 * Keeps a page's filters in the query string. An empty or undefined value removes its parameter.
 * The search text `q` stays in memory: it can name a suspect or quote a citizen, and the browser
 * history outlives the session.
 */
export function useUrlFilters<Filters>(parseFilters: (parameters: URLSearchParams) => Filters) {
  const [urlParameters, setUrlParameters] = useSearchParams();
  const [searchText, setSearchText] = useState('');

  function updateFilters(changes: FilterChanges<Filters>) {
    // Read from the location, because `urlParameters` is stale between two updates in one event.
    const newParameters = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries<string | undefined>(changes)) {
      if (name === SEARCH_PARAMETER) setSearchText(value ?? '');
      else if (value) newParameters.set(name, value);
      else newParameters.delete(name);
    }
    setUrlParameters(newParameters, { replace: true, flushSync: true });
  }

  const parameters = new URLSearchParams(urlParameters);
  if (searchText) parameters.set(SEARCH_PARAMETER, searchText);
  else parameters.delete(SEARCH_PARAMETER);
  return [parseFilters(parameters), updateFilters] as const;
}
