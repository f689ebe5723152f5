import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { getFocusedInput } from '@/components/ui/inputs/TextInput';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { SCREEN_PADDING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

/**
 * A form's scrolling column of fields, which keeps the focused input above the keyboard. Screen only
 * shrinks the viewport, and iOS does not then scroll a multiline input into it.
 */
export function FormBody({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  // `contentHeight` is a dependency because a multiline input grows with its text.
  useEffect(() => {
    if (!isKeyboardVisible) {
      return;
    }
    getFocusedInput()?.measureLayout(contentRef.current, (left, top, width, height) => {
      const offset = top + height + SCREEN_PADDING - viewportHeight;
      scrollViewRef.current.scrollTo({ y: Math.max(offset, 0) });
    });
  }, [isKeyboardVisible, viewportHeight, contentHeight]);

  return (
    <ScrollBody
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => setContentHeight(height)}
    >
      <View ref={contentRef} collapsable={false} className="gap-6 pt-1">
        {children}
      </View>
    </ScrollBody>
  );
}
