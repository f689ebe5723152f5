import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function BulletList({ items, isOrdered = false, variant = 'reading', color }) {
  return (
    <View role="list" className="gap-2">
      {items.map((item, index) => (
        <View key={item} role="listitem" className="flex-row gap-2.5">
          <Text
            aria-hidden={!isOrdered}
            variant={variant}
            weight="bold"
            color={color}
            className={isOrdered ? 'min-w-4' : 'pl-1'}
          >
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <Text variant={variant} color={color} className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
