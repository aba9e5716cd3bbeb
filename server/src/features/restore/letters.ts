import type { Letter } from '../mail/letter.ts';

export function restoreLetter(name: string, link: string): Letter {
  return (t) => ({
    subject: t('restore.subject', { name }),
    paragraphs: [t('restore.body'), t('restore.check'), t('restore.freePermits'), link],
  });
}
