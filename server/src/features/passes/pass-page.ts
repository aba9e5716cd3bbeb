import { formatIn } from '@fishing-permits/domain/format';
import { type Language, localize } from '@fishing-permits/domain/languages';
import { isOver } from '@fishing-permits/domain/pass-look';
import { productWordsIn } from '@fishing-permits/domain/product-words';
import { linesOf } from '@fishing-permits/domain/receipt';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { licenseState } from '@fishing-permits/domain/validity';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Context } from '../../context.ts';
import { type Html, html } from '../../pages/html.ts';
import { page, type Visit } from '../../pages/page.ts';
import { banner, facts, linkRow, notice, section } from '../../pages/parts.ts';
import { selectEntries } from '../catalogue/read-entries.ts';
import { findPass } from './find-pass.ts';
import { passCard } from './pass-card.ts';
import { passStyles } from './pass-styles.ts';

const PHONE = /Android|iPhone|iPad/;

function waysToKeep({ wallets }: Context, { params, language, request }: Visit): Html {
  const t = wordsIn(language, 'passes');
  const path = `/pass/${params.token}`;
  const inWallet = (wallet: 'apple' | 'google'): Html | undefined =>
    wallets[wallet] &&
    linkRow({
      href: `${path}/${wallet}?lang=${language}`,
      icon: 'wallet',
      title: t(`addTo.${wallet}`),
    });
  const inBrowser = { href: `${path}/keep`, title: t('keep'), subtitle: t('keepHint') };
  const inApp = {
    href: `fishingpermits:/${path}`,
    title: t('openInApp'),
    subtitle: t('openInAppHint'),
  };
  return html`<div class="group">
    ${linkRow({ ...inBrowser, icon: 'download' })} ${inWallet('apple')} ${inWallet('google')}
    ${PHONE.test(request.headers['user-agent'] ?? '') && linkRow({ ...inApp, icon: 'phone' })}
  </div>`;
}

/** The area's current rules. Those kept on the license stand in when the area is off sale. */
function rules(pass: Pass, listed: Pass['snapshot']['area'] | undefined, language: Language): Html {
  const t = wordsIn(language, 'licenses');
  const issued = pass.snapshot.area;
  const current = listed ?? issued;
  const text = localize(current, language).rules;
  const writtenIn = text && text === current.rules ? 'sv' : language;
  return section(t('rules'), [
    // The Swedish text is the one that binds, so a new translation is no change.
    current.rules !== issued.rules && banner('warning', 'alert', t('rulesChanged')),
    html`<p class="group prose" lang="${writtenIn}">${text || t('noRules')}</p>`,
  ]);
}

function details({ snapshot, areaId }: Pass, isListed: boolean, language: Language): Html {
  const t = wordsIn(language, 'licenses');
  const { condition, closedPeriods } = localize(snapshot.product, language);
  const lines = linesOf([
    [
      wordsIn(language, 'passes')('closed'),
      closedPeriods.map(productWordsIn(language).range).join(', '),
    ],
    [t('condition'), condition],
    [t('seller'), snapshot.seller.name],
  ]);
  const area = {
    label: t('area'),
    value: html`<a href="/areas/${areaId}">${snapshot.area.name}</a>`,
  };
  return section(t('details'), facts(isListed ? [area, ...lines] : lines));
}

export const passPage = page('/pass/:token', async (context, visit) => {
  const { params, language } = visit;
  const t = wordsIn(language, 'passes');
  const pass = await findPass(context, params.token ?? '');
  if (typeof pass === 'string') {
    const title = t('noPass');
    return { status: 404, title, content: notice(title, t(`noPassBecause.${pass}`)) };
  }

  const entry = await selectEntries(context.db, 'area_details')
    .where('id', '=', pass.areaId)
    .executeTakeFirst();
  const listed = entry?.document ?? undefined;
  const now = context.now();
  const aboutLicense = wordsIn(language, 'licenses');
  return {
    // A chat shows the title to everyone in it, so it names nobody.
    title: `${aboutLicense('license')} – ${pass.snapshot.area.name}`,
    styles: passStyles,
    content: html`<div class="columns stack">
      ${passCard(pass, language, now)}
      <div class="more stack">
        ${context.settings.mode === 'demo' && banner('neutral', 'flask', aboutLicense('demo'))}
        ${!isOver(licenseState(pass, now)) && waysToKeep(context, visit)}
        ${rules(pass, listed, language)} ${details(pass, listed !== undefined, language)}
        <p class="caption">${t('shownAt', { time: formatIn(language).dateTime(now) })}</p>
      </div>
    </div>`,
  };
});
