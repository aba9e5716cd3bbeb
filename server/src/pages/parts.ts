/** The pages' counterparts of the app's kit. `styles.ts` gives them their look. */
import type { Tone } from '@fishing-permits/domain/tokens';
import { type Content, type Html, html } from './html.ts';
import { icon, type IconName } from './icons.ts';

export function badge(tone: Tone, iconName: IconName, label: string): Html {
  return html`<p class="badge caption ${tone}">${icon(iconName)}${label}</p>`;
}

export function banner(tone: Tone, iconName: IconName, message: string): Html {
  return html`<p class="banner secondary ${tone}">${icon(iconName)}<span>${message}</span></p>`;
}

export function section(title: string, content: Content): Html {
  return html`<section>
    <h2 class="title">${title}</h2>
    ${content}
  </section>`;
}

interface Link {
  href: string;
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function linkRow({ href, icon: iconName, title, subtitle }: Link): Html {
  return html`<a class="row" href="${href}">
    ${icon(iconName)}
    <span>${title}${subtitle && html`<small class="secondary">${subtitle}</small>`}</span>
  </a>`;
}

/** Labels and their values, as rows of a group. */
export function facts(lines: { label: string; value: Content }[]): Html {
  const rows = lines.map(
    ({ label, value }) =>
      html`<div class="row">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="group">${rows}</dl>`;
}

/** A page's whole content when there is nothing else to show. */
export function notice(title: string, message: string): Html {
  return html`<div class="notice">
    ${icon('alert')}
    <h1 class="title">${title}</h1>
    <p>${message}</p>
  </div>`;
}
