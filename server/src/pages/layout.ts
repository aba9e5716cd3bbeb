import { type Language, LANGUAGE_DETAILS, LANGUAGES } from '@fishing-permits/domain/languages';
import { palettes } from '@fishing-permits/domain/tokens';
import { wordsIn } from '@fishing-permits/domain/words';
import { type Html, html } from './html.ts';
import { sharedStyles } from './styles.ts';

export interface View {
  title: string;
  content: Html;
  /** Whatever the page needs beyond the shared styles. */
  styles?: Html;
}

function languageLinks(current: Language): Html[] {
  return LANGUAGES.map(
    (language) =>
      html`<a
        href="?lang=${language}"
        lang="${language}"
        aria-current="${String(language === current)}"
        >${LANGUAGE_DETAILS[language].name}</a
      >`,
  );
}

export function layout({ title, content, styles }: View, language: Language): Html {
  const t = wordsIn(language, 'pages');
  const themeColors = Object.entries(palettes).map(
    ([scheme, { background }]) =>
      html`<meta
        name="theme-color"
        media="(prefers-color-scheme: ${scheme})"
        content="${background}"
      />`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        ${themeColors}
        <title>${title}</title>
        <link rel="icon" href="/icon.svg" type="image/svg+xml" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
          ${[sharedStyles, styles]}
        </style>
      </head>
      <body class="body">
        <header class="bar">
          <a href="/"><img src="/icon.svg" alt="" width="28" height="28" />${t('appName')}</a>
        </header>
        <main>${content}</main>
        <footer>
          <nav class="bar secondary" aria-label="${t('language')}">${languageLinks(language)}</nav>
        </footer>
      </body>
    </html>`;
}
