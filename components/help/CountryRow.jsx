import Earth from 'lucide-react-native/icons/earth';

import { MenuRow } from '@/components/ui/rows/MenuRow';

export function CountryRow({ country, onPress }) {
  return (
    <MenuRow
      icon={Earth}
      hue="teal"
      title="Country for helplines"
      subtitle={country.name}
      onPress={onPress}
    />
  );
}
