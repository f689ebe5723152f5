import { View } from 'react-native';

function getWidthStyle(ratio) {
  return { width: `${Math.min(ratio, 1) * 100}%` };
}

/** A bar over its track. Both ratios are of the parent's width, and are limited to 1. */
export function RatioBar({ ratio, trackRatio = 1 }) {
  return (
    <View className="h-2">
      <View className="absolute h-2 rounded-full bg-border" style={getWidthStyle(trackRatio)} />
      <View className="absolute h-2 min-w-2 rounded-full bg-purple" style={getWidthStyle(ratio)} />
    </View>
  );
}
