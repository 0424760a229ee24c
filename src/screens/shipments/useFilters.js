import { useState } from 'react';
import { noFilters } from '../../domain/orders/listing';

const noSearchFilters = { ...noFilters, everyone: true };

// The list starts on the user's own shipments and a search on everyone's, so
// each keeps its own answer to "Whose". Gives `{ filters, defaults, onChange }`.
const useFilters = isSearching => {
  const [listFilters, setListFilters] = useState(noFilters);
  const [searchesEveryone, setSearchesEveryone] = useState(true);

  return isSearching
    ? {
        filters: { ...listFilters, everyone: searchesEveryone },
        defaults: noSearchFilters,
        onChange: filters => {
          setSearchesEveryone(filters.everyone);
          setListFilters({ ...filters, everyone: listFilters.everyone });
        },
      }
    : { filters: listFilters, defaults: noFilters, onChange: setListFilters };
};

export default useFilters;
