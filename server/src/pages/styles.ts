/** The style sheet that all pages share. Each design token is a variable or a class of its name. */
import { palettes, radius, size, space, tones, typeScale } from '@fishing-permits/domain/tokens';
import { css, type Html } from './html.ts';

function variables(prefix: string, tokens: Record<string, string | number>): string[] {
  return Object.entries(tokens).map(
    ([name, value]) => `--${prefix}${name}:${value}${typeof value === 'number' ? 'px' : ''};`,
  );
}

/** In rem, so that text follows the reader's setting. */
const textStyles = Object.entries(typeScale).map(
  ([name, { points, leading, weight }]) =>
    `.${name}{font-size:${points / 16}rem;line-height:${leading};font-weight:${weight}}`,
);

const toneStyles = Object.entries(tones).map(
  ([name, { color, ground }]) => `.${name}{color:var(--${color});background:var(--${ground})}`,
);

export const sharedStyles: Html = css`
  :root {
    ${variables('', palettes.light)}
    ${variables('space-', space)}
    ${variables('radius-', radius)}
    ${variables('size-', size)}
  }
  @media (prefers-color-scheme: dark) {
    :root {
      ${variables('', palettes.dark)}
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: var(--size-pageWidth);
    margin: auto;
    padding: 0 var(--space-lg) var(--space-xl);
    background: var(--background);
    color: var(--text);
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  a {
    color: var(--accent);
    text-decoration: none;
  }
  a:is(:hover, :active) {
    background-image: linear-gradient(#80808014, #80808014);
  }
  :focus-visible {
    outline-offset: -2px;
  }
  .secondary,
  .caption {
    color: var(--secondaryText);
  }
  ${textStyles}
  ${toneStyles}
  .icon {
    flex: none;
    width: 1.3em;
    height: 1.3em;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .bar {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
  }
  .bar a {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--size-control);
    padding: 0 var(--space-md);
    border-radius: var(--radius-control);
  }
  header.bar {
    padding: var(--space-xs) 0;
  }
  header.bar a,
  .bar [aria-current='true'] {
    color: var(--text);
    font-weight: 600;
  }
  footer {
    margin-top: var(--space-xl);
  }
  .stack,
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: var(--space-md);
  }
  .group {
    background: var(--surface);
    border-radius: var(--radius-group);
    overflow: hidden;
  }
  .prose {
    padding: var(--space-lg);
    white-space: pre-line;
  }
  .row {
    position: relative;
    display: flex;
    align-items: center;
    gap: 0 var(--space-md);
    min-height: var(--size-control);
    padding: var(--space-md) var(--space-lg);
  }
  .row + .row::before {
    content: '';
    position: absolute;
    inset: 0 0 auto var(--space-lg);
    border-top: 1px solid var(--separator);
  }
  .row small {
    display: block;
  }
  dl .row {
    flex-wrap: wrap;
    justify-content: space-between;
  }
  .row dd {
    color: var(--secondaryText);
  }
  .badge {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
    padding: var(--space-xs) var(--space-sm);
    border-radius: var(--radius-control);
    font-weight: 600;
  }
  .banner {
    display: flex;
    gap: var(--space-md);
    padding: var(--space-md) var(--space-lg);
    border-radius: var(--radius-group);
  }
  .banner span {
    color: var(--text);
  }
  .qr {
    display: block;
    width: 100%;
    max-width: 360px;
    height: auto;
    margin: auto;
    border-radius: var(--radius-group);
    color-scheme: only light;
    image-rendering: pixelated;
  }
  .notice {
    display: grid;
    justify-items: center;
    gap: var(--space-md);
    max-width: 28rem;
    margin: 15vh auto;
    text-align: center;
  }
  .notice .icon {
    font-size: 2rem;
    color: var(--secondaryText);
  }
  @media (min-width: ${size.wideWindow}px) {
    header.bar {
      justify-content: start;
      padding: var(--space-lg) 0;
      margin-left: calc(-1 * var(--space-md));
    }
  }
`;
