export function createFakeLinks() {
  const links = {
    isWhatsAppInstalled: true,
    openedUrls: [] as string[],
    systemSettingsOpenCount: 0,
    async openUrl(url: string) {
      if (links.isWhatsAppInstalled) links.openedUrls.push(url);
      return links.isWhatsAppInstalled;
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
  };
  return links;
}
