import { View } from 'react-native';

import { Text } from '@/components/ui/text/Text';

/** Label and optional detail of a diagram `item`. `stepNumber`, if given, precedes the label. */
export function DiagramCaption({ item, stepNumber, isCentered = false }) {
  const alignmentClassName = isCentered ? 'text-center' : undefined;

  return (
    <View className="gap-0.5 self-stretch">
      <Text variant="caption" weight="bold" className={alignmentClassName}>
        {stepNumber ? `${stepNumber}. ${item.label}` : item.label}
      </Text>
      {item.detail && (
        <Text variant="caption" color="muted-foreground" className={alignmentClassName}>
          {item.detail}
        </Text>
      )}
    </View>
  );
}
