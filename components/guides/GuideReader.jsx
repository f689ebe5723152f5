import { useDeferredValue, useRef } from 'react';

import { GuideArticle } from '@/components/guides/GuideArticle';
import { GuideFooter } from '@/components/guides/GuideFooter';
import { GuideHeader } from '@/components/guides/GuideHeader';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useReadActions } from '@/hooks/learn/useReadActions';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** The scrolling body of a guide. It marks the guide read when the footer enters the viewport. */
export function GuideReader({ guide }) {
  const { setRead, markReadOnce } = useReadActions(guide.id);
  const footerHeightRef = useRef(0);
  // The first render omits the content below the viewport, so that the screen opens sooner.
  const isInitialRender = useDeferredValue(false, true);

  function handleFooterLayout({ nativeEvent }) {
    footerHeightRef.current = nativeEvent.layout.height;
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (!isInitialRender && distanceToEnd <= footerHeightRef.current) {
      markReadOnce();
    }
  }

  return (
    <ScrollBody onScroll={handleScroll} scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}>
      <GuideHeader guide={guide} />
      <GuideArticle guide={guide} isTruncated={isInitialRender} />
      {!isInitialRender && (
        <GuideFooter guide={guide} onReadChange={setRead} onLayout={handleFooterLayout} />
      )}
    </ScrollBody>
  );
}
