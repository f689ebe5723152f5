/** `openLink` resolves to 'opened' and records the URL, or to 'offline' while `isOnline` is false. */
export function createFakeLinks() {
  const links = {
    isOnline: true,
    openedUrls: [],
    async openLink(url, { skipConnectivityCheck = false } = {}) {
      if (!links.isOnline && !skipConnectivityCheck) {
        return 'offline';
      }
      links.openedUrls.push(url);
      return 'opened';
    },
    closeBrowser: jest.fn(async () => {}),
  };
  return links;
}
