import { View } from 'react-native';

import { Scene } from '@/components/illustrations/scenes/Scene';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

/** A card's heading text, as `children`, beside a Scene. A compact layout omits the Scene. */
export function SceneHeader({ scene, sceneHeight, className, contentClassName, children }) {
  const isCompactLayout = useIsCompactLayout();

  return (
    <View className={mergeClassNames('flex-row items-center', className)}>
      <View className={mergeClassNames('flex-1', contentClassName)}>{children}</View>
      {!isCompactLayout && <Scene name={scene} height={sceneHeight} />}
    </View>
  );
}
