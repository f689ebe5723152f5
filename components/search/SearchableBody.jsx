import { useDeferredValue, useState } from 'react';

import { ScreenToolbar } from '@/components/navigation/ScreenToolbar';
import { SearchField } from '@/components/ui/inputs/SearchField';

/** A search field above `children`, which `ResultsComponent` replaces while there is a query. */
export function SearchableBody({ label, placeholder, ResultsComponent, children }) {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  return (
    <>
      <ScreenToolbar>
        <SearchField
          label={label}
          placeholder={placeholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenToolbar>
      {query.trim() === '' ? children : <ResultsComponent query={query} />}
    </>
  );
}
