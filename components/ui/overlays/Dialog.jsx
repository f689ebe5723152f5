import * as AlertDialog from '@rn-primitives/alert-dialog';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/ui/overlays/Overlay';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';

/** An alert dialog that is open while mounted. `children` are its fields and buttons. */
export function Dialog({ title, description, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay>
      <AlertDialog.Root
        open
        onOpenChange={onClose}
        className="flex-1 items-center justify-center p-6"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <AlertDialog.Content
          aria-modal
          className="w-full max-w-[340px] shrink rounded-3xl bg-popover"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2 p-5"
          >
            <AlertDialog.Title asChild>
              <Heading variant="heading">{title}</Heading>
            </AlertDialog.Title>
            <AlertDialog.Description asChild>
              <Text color="muted-foreground">{description}</Text>
            </AlertDialog.Description>
            <View className="mt-3 gap-2">{children}</View>
          </ScrollView>
        </AlertDialog.Content>
      </AlertDialog.Root>
    </Overlay>
  );
}
