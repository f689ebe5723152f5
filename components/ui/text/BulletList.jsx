import { View } from 'react-native';

import { Text } from '@/components/ui/text/Text';

/** `items` are strings. The optional `renderText(item)` returns an item's inline content. */
export function BulletList({ items, isOrdered = false, variant = 'reading', renderText }) {
  return (
    <View role="list" className="gap-2">
      {items.map((item, index) => (
        <View key={item} role="listitem" className="flex-row gap-2.5">
          <Text
            aria-hidden={!isOrdered}
            variant={variant}
            weight="bold"
            className={isOrdered ? 'min-w-4' : 'pl-1'}
          >
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <Text variant={variant} className="flex-1">
            {renderText ? renderText(item) : item}
          </Text>
        </View>
      ))}
    </View>
  );
}
