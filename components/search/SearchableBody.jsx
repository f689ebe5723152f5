import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/inputs/SearchField';

/** A search field above `children`, which `ResultsComponent` replaces while there is a query. */
export function SearchableBody({ label, placeholder, ResultsComponent, children }) {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  return (
    <>
      <View className="px-4 pb-2.5">
        <SearchField
          label={label}
          placeholder={placeholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {query.trim() === '' ? children : <ResultsComponent query={query} />}
    </>
  );
}
