import { View } from 'react-native';

import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { Text } from '@/components/ui/text/Text';

/** A labelled control with its error. `accessory` ends the label row. */
export function Field({ label, accessory, error, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      <ErrorMessage message={error?.message} />
    </View>
  );
}
