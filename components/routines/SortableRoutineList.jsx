import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { createMoveActions, getAccessibilityActionProps } from '@/components/routines/moveActions';
import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { Footnote } from '@/components/ui/text/Footnote';
import { Text } from '@/components/ui/text/Text';
import { CARD_GAP } from '@/constants/theme';
import { useAppTheme } from '@/context/ThemeContext';
import { useMoveRoutineItem } from '@/hooks/routines/useMoveRoutineItem';
import { useHapticPulse } from '@/hooks/useHapticPulse';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';

const FULL_MOTION_PROPS = { activeItemScale: 1.03 };
const REDUCED_MOTION_PROPS = {
  activeItemScale: 1,
  activationAnimationDuration: 0,
  dropAnimationDuration: 0,
};

function SortableRow({ label, position, moveActions }) {
  return (
    <Card
      accessible
      role="listitem"
      className="flex-row items-center gap-3 p-0 pl-4"
      {...getAccessibilityActionProps(moveActions)}
    >
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-green-surface">
        <Text variant="caption" weight="bold" color="green">
          {position}
        </Text>
      </View>
      <Text weight="medium" className="flex-1 py-4">
        {label}
      </Text>
      <Sortable.Handle>
        <View testID="drag-handle" className="h-[60px] w-14 items-center justify-center">
          <Icon icon={GripVertical} color="primary" size={22} />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

export function SortableRoutineList({ items }) {
  const { moveRoutineItem, failureCount } = useMoveRoutineItem(items);
  const { isMotionReduced } = useAppTheme();
  const playHapticPulse = useHapticPulse();
  const contentStyle = useScrollContentStyle();
  const scrollViewRef = useAnimatedRef();

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
      <Footnote>Drag the dots to put your list in order.</Footnote>
      <View role="list">
        <Sortable.Grid
          // The grid keeps its own order, so it must remount to undo a drag that was not saved.
          key={failureCount}
          data={items}
          renderItem={({ item, index }) => (
            <SortableRow
              label={item.label}
              position={index + 1}
              moveActions={createMoveActions(index, items.length, moveRoutineItem)}
            />
          )}
          rowGap={CARD_GAP}
          customHandle
          dragActivationDelay={0}
          // Activation still takes a frame. By default, moving 5 points before then cancels the drag.
          dragActivationFailOffset={Infinity}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollViewRef}
          onDragStart={playHapticPulse}
          onDragEnd={({ fromIndex, toIndex }) => moveRoutineItem(fromIndex, toIndex)}
          {...(isMotionReduced ? REDUCED_MOTION_PROPS : FULL_MOTION_PROPS)}
        />
      </View>
    </Animated.ScrollView>
  );
}
