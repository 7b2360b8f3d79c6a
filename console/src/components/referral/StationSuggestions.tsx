import { memo } from 'react';

import { usePublicStations } from '@/api/publicStations';

interface StationSuggestionsProps {
  id: string;
}

/** Memoised so that a keystroke in the form does not re-render over a thousand options. */
export const StationSuggestions = memo(function StationSuggestions({
  id,
}: StationSuggestionsProps) {
  const stations = usePublicStations().data;

  return (
    <datalist id={id}>
      {stations?.map((station) => (
        <option key={station.id} value={station.name} />
      ))}
    </datalist>
  );
});
