import { changeProfile } from '@fishing-permits/domain/api/accounts';
import { useEffect, useEffectEvent } from 'react';
import { useApiMutation } from '@/data/api-query';
import { useProfile } from '@/data/session';
import { useIsOnline } from '@/data/sync-status';
import { useLanguage } from '@/i18n/language';

/** Makes mail come in the app's language. A failure is mended at the next start or reconnection. */
export function MailLanguage(): null {
  const language = useLanguage();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const { mutate } = useApiMutation(changeProfile);
  // Not run when the profile's language changes, or two devices would take turns for ever.
  const tellServer = useEffectEvent(() => {
    if (isOnline && profile && profile.language !== language) mutate({ body: { language } });
  });
  useEffect(() => tellServer(), [language, profile?.userId, isOnline]);
  return null;
}
