import { isOver } from '@fishing-permits/domain/pass-look';
import { licenseState } from '@fishing-permits/domain/validity';
import { countTry } from '../../http/rate-limit.ts';
import { type Answer, type Page, page } from '../../pages/page.ts';
import type { WalletCard, Wallets } from '../../providers/wallets/wallets.ts';
import { findPass } from '../passes/find-pass.ts';
import { walletCard } from './wallet-card.ts';

/** Signing holds up the process, and anyone can get the link of a free permit. */
const PASSES_MADE = { name: 'wallet-pass', tries: 20, perMinutes: 60 };

function walletPage<Name extends keyof Wallets>(
  name: Name,
  add: (wallet: NonNullable<Wallets[Name]>, card: WalletCard) => Promise<Answer>,
): Page {
  return page(`/pass/:token/${name}`, async (context, { params: { token = '' }, language }) => {
    const { wallets, settings, now } = context;
    const wallet = wallets[name];
    const path = `/pass/${encodeURIComponent(token)}`;
    const pass = await findPass(context, token);
    // The pass's own page says what is wrong.
    if (!wallet || typeof pass === 'string' || isOver(licenseState(pass, now())))
      return { redirectTo: `${path}?lang=${language}` };

    await countTry(context, PASSES_MADE, pass.id);
    const passUrl = settings.publicUrl + path;
    return add(wallet, walletCard(pass, { language, passUrl, isDemo: settings.mode === 'demo' }));
  });
}

export const walletPages = [
  walletPage('apple', async (sign, card) => ({
    file: await sign(card),
    mediaType: 'application/vnd.apple.pkpass',
    fileName: `${card.cardNumber.replace(/\D/g, '')}.pkpass`,
  })),
  walletPage('google', async (saveUrlOf, card) => ({ redirectTo: await saveUrlOf(card) })),
];
