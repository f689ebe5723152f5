import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useAppTheme } from '@/context/ThemeContext';

const NEXT_ITEM_VISIBLE_WIDTH = 20;

const STATIC_LIST_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  decelerationRate: 'fast',
  disableIntervalMomentum: true,
  initialNumToRender: 2,
  windowSize: 5,
  viewabilityConfig: { itemVisiblePercentThreshold: 60 },
  style: { marginHorizontal: -SCREEN_PADDING },
  contentContainerStyle: { paddingLeft: SCREEN_PADDING, paddingRight: NEXT_ITEM_VISIBLE_WIDTH },
};

/**
 * Makes a FlatList span the screen and snap to one item at a time. Spread `listProps` on the list
 * and apply `itemStyle` to each item. `activeIndex` follows both swipes and `scrollToIndex`.
 */
export function useCarousel() {
  const { isMotionReduced } = useAppTheme();
  const listRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const { width: windowWidth } = useWindowDimensions();
  const snapInterval = windowWidth - SCREEN_PADDING - NEXT_ITEM_VISIBLE_WIDTH;

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.length > 0) {
      setActiveIndex(viewableItems[0].index);
    }
  }, []);

  function scrollToIndex(index) {
    setActiveIndex(index);
    listRef.current.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return {
    activeIndex,
    scrollToIndex,
    itemStyle: { width: snapInterval - CARD_GAP, marginRight: CARD_GAP },
    listProps: {
      ...STATIC_LIST_PROPS,
      ref: listRef,
      snapToInterval: snapInterval,
      getItemLayout: (_, index) => ({ index, length: snapInterval, offset: index * snapInterval }),
      onViewableItemsChanged,
    },
  };
}
