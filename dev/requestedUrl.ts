/** The address that the page was opened with. */
export const requestedUrl = new URL(window.location.href);

// A reload must keep the books, so the sample's parameters leave the address. expo-router reads the address when it
// is imported, so the entry point imports this module before it.
const url = new URL(requestedUrl);
url.searchParams.delete('sample');
url.searchParams.delete('language');
window.history.replaceState(null, '', url);
