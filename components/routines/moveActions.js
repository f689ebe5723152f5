import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', icon: ArrowUp, offset: -1 },
  { name: 'moveDown', label: 'Move down', icon: ArrowDown, offset: 1 },
];

/** Returns the moves that keep the item at `index` in bounds, as OverflowMenu items with a `name`. */
export function createMoveActions(index, itemCount, onMove) {
  return MOVE_ACTIONS.filter(({ offset }) => index + offset >= 0 && index + offset < itemCount).map(
    ({ offset, ...action }) => ({ ...action, onPress: () => onMove(index, index + offset) }),
  );
}

/** Returns the props that offer `moveActions` to a screen reader. */
export function getAccessibilityActionProps(moveActions) {
  return {
    accessibilityActions: moveActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
}
