import { create } from 'zustand';

export const useOverlayStore = create(() => ({ overlayCount: 0 }));

function addToOverlayCount(difference) {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + difference }));
}

/** Counts one open dialog or sheet until the returned function is called. */
export function registerOverlay() {
  addToOverlayCount(1);
  return () => addToOverlayCount(-1);
}
