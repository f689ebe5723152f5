/** `openLink` records the URL, or resolves to 'offline' while `isOnline` or `hasBrowser` is false. */
export function createFakeLinks() {
  const links = {
    isOnline: true,
    hasBrowser: true,
    openedUrls: [],
    async openLink(url, { skipConnectivityCheck = false } = {}) {
      const isConnected = links.isOnline || skipConnectivityCheck;
      if (!isConnected || !links.hasBrowser) {
        return 'offline';
      }
      links.openedUrls.push(url);
      return 'opened';
    },
    closeBrowser: jest.fn(async () => {}),
  };
  return links;
}
