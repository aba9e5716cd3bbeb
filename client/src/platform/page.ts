/** What only a web page has. A phone app has no title bar or `lang`, and is installed already. */
export function setPageTitle(_title: string): void {}

export function setPageLanguage(_language: string): void {}

export function keepPageOffline(_language: string): void {}

export function restartPage(): void {}
