import { useSearchParams } from 'react-router';

type FilterChanges<Filters> = { [Name in keyof Filters]?: string };

/** Keeps a page's filters in the query string. An empty or undefined value removes its parameter. */
export function useUrlFilters<Filters>(parseFilters: (parameters: URLSearchParams) => Filters) {
  const [parameters, setParameters] = useSearchParams();

  function updateFilters(changes: FilterChanges<Filters>) {
    // Read from the location, because `parameters` is stale between two updates in one event.
    const newParameters = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries<string | undefined>(changes)) {
      if (value) newParameters.set(name, value);
      else newParameters.delete(name);
    }
    setParameters(newParameters, { replace: true, flushSync: true });
  }

  return [parseFilters(parameters), updateFilters] as const;
}
