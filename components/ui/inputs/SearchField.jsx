import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { TextInput } from '@/components/ui/inputs/TextInput';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, placeholder = label, value, onChangeText }) {
  return (
    <Card className="flex-row items-center gap-2 p-0 pl-3.5">
      <Icon icon={Search} color="muted-foreground" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-2"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          color="muted-foreground"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}
