import { changeProfile } from '@fishing-permits/domain/api/accounts';
import { useEffect, useEffectEvent } from 'react';
import { api } from '@/data/api';
import { useProfile } from '@/data/session';
import { syncNow, useIsOnline } from '@/data/sync-status';
import { useLanguage } from '@/i18n/language';

/** Makes mail come in the app's language. A failure is mended at the next start or reconnection. */
export function MailLanguage(): null {
  const language = useLanguage();
  const profile = useProfile();
  const isOnline = useIsOnline();
  // Not run when the profile's language changes, or two devices would take turns for ever.
  const tellServer = useEffectEvent(() => {
    if (!isOnline || !profile || profile.language === language) return;
    api(changeProfile, { body: { language } }).then(syncNow, () => {});
  });
  useEffect(() => tellServer(), [language, profile?.userId, isOnline]);
  return null;
}
