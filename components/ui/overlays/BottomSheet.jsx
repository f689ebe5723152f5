import * as DialogPrimitive from '@rn-primitives/dialog';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseButton } from '@/components/ui/buttons/CloseButton';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Text } from '@/components/ui/text/Text';

const MAX_HEIGHT_RATIO = 0.9;

/**
 * A sheet that is open while mounted. Its content scrolls if it exceeds the window. `container`
 * replaces Overlay where there is no portal host.
 */
export function BottomSheet({ title, onClose, container: Container = Overlay, children }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const maxHeight = (height - insets.top) * MAX_HEIGHT_RATIO;

  return (
    <Container onBackdropPress={onClose}>
      <DialogPrimitive.Root open onOpenChange={onClose} className="mt-auto">
        <DialogPrimitive.Content
          aria-label={title}
          // By default the content claims every touch, which stops a native ScrollView inside it.
          onStartShouldSetResponder={undefined}
          className="rounded-t-3xl bg-background"
          style={{ maxHeight, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-3">
            <DialogPrimitive.Title numberOfLines={3} className="flex-1">
              <Text variant="heading">{title}</Text>
            </DialogPrimitive.Title>
            <CloseButton onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2.5 px-5 pb-6 pt-1"
          >
            {children}
          </ScrollView>
        </DialogPrimitive.Content>
      </DialogPrimitive.Root>
    </Container>
  );
}
