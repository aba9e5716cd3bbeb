export function setPageTitle(title: string): void {
  document.title = title;
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function keepPageOffline(language: string): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With no connection this fails, and the worker that is installed stays.
  navigator.serviceWorker.register(`/sw-${language}.js`).catch(() => {});
}

/** Only a new load fetches a script again that failed, or that a new release has replaced. */
export function restartPage(): void {
  location.reload();
}
