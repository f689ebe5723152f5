import { create } from 'zustand';

export const useOverlayStore = create(() => ({ overlayCount: 0 }));

function addToOverlayCount(delta) {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + delta }));
}

/** Counts one open dialog or sheet until the returned function is called. */
export function registerOverlay() {
  addToOverlayCount(1);
  return () => addToOverlayCount(-1);
}
