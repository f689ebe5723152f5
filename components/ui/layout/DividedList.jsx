import { Children } from 'react';
import { View } from 'react-native';

/** Draws a rule between its children. NativeWind's `divide-*` classes work only in a browser. */
export function DividedList({ children }) {
  return Children.toArray(children).map((child, index) => (
    <View key={child.key} className={index > 0 ? 'border-t border-border' : 'border-border'}>
      {child}
    </View>
  ));
}
