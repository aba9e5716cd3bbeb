import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { type Language, localize } from '@fishing-permits/domain/languages';
import { isOver, STATE_TONES, WATER_LINE } from '@fishing-permits/domain/pass-look';
import { periodWords } from '@fishing-permits/domain/period-words';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { isClosed, licenseState } from '@fishing-permits/domain/validity';
import { wordsIn } from '@fishing-permits/domain/words';
import { type Html, html } from '../../pages/html.ts';
import { badge, banner } from '../../pages/parts.ts';
import { qrImage } from '../../pages/qr-image.ts';

const STATE_ICONS = {
  active: 'check',
  upcoming: 'clock',
  expired: 'hourglass',
  revoked: 'ban',
} as const;

function field(label: string, value: string): Html {
  return html`<dl>
    <dt class="caption">${label}</dt>
    <dd class="headline" translate="no">${value}</dd>
  </dl>`;
}

/** What an inspector is shown. */
export function passCard(pass: Pass, language: Language, now: Date): Html {
  const t = wordsIn(language, 'licenses');
  const { from, to } = periodWords(pass, language);
  const { area, product } = pass.snapshot;
  const state = licenseState(pass, now);
  const cardNumber = formatCardNumber(pass.cardNumber);
  const isClosedToday = state === 'active' && isClosed(product.closedPeriods, swedishDay(now));

  return html`<div class="stack">
    ${state === 'revoked' && banner('danger', 'alert', t('revokedMessage'))}
    ${isClosedToday && banner('warning', 'alert', t('closedToday'))}
    <article class="pass group ${isOver(state) && 'over'}">
      <header>
        <hgroup>
          <h1 class="title" translate="no">${area.name}</h1>
          <p class="secondary">${localize(product, language).name}</p>
        </hgroup>
        ${badge(STATE_TONES[state], STATE_ICONS[state], t(`states.${state}`))}
      </header>
      <svg
        class="water-line"
        viewBox="${WATER_LINE.viewBox}"
        preserveAspectRatio="none"
        aria-hidden="true"
      >
        <path d="${WATER_LINE.path}" />
      </svg>
      <div class="face stack">
        ${qrImage(pass.qrCode, t('qrCode', { cardNumber }))}
        <dl class="centered">
          <dt class="caption">${t('cardNumber')}</dt>
          <dd class="largeTitle" translate="no">${cardNumber}</dd>
        </dl>
        <hr class="tear" />
        ${field(t('holder'), pass.holderName)}
        ${pass.companions.length > 0 && field(t('companions'), pass.companions.join(', '))}
        <div class="period">${field(t('validFrom'), from)} ${field(t('validTo'), to)}</div>
      </div>
    </article>
    <p class="caption centered">${t('swedishTime')}</p>
  </div>`;
}
