import type { Letter } from '../mail/letter.ts';

export function applicationLetter(name: string, link: string): Letter {
  return (t) => ({
    subject: t('application.subject', { name }),
    paragraphs: [t('application.body'), link],
  });
}

export function statusLetter(status: 'active' | 'suspended', name: string, link: string): Letter {
  return (t) => ({
    subject: t(`sellerStatus.${status}.subject`, { name }),
    paragraphs: [t(`sellerStatus.${status}.body`), link],
  });
}
