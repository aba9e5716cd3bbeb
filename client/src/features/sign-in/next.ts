/** The sign-in screens replace one another and hand `?next=` on, so that one step leads back out. */
import { type Href, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useProfile } from '@/data/session';
import { forgetCode } from './awaited-code';
import { carryAddress } from './typed-address';

type Step = '/sign-in' | '/sign-up' | '/reset-password';

/** Browsers read `//host` and `/\host` as other sites, and skip tabs and line breaks in an address. */
const PATH_IN_THE_APP = /^\/(?!\/|sign-in|sign-up)[^\s\\]*$/;

/** Where to go once signed in. Anyone can write a link, so only the app's own paths count. */
export function useNext(): string {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && PATH_IN_THE_APP.test(next) ? next : '/account';
}

export function useStepLink(): (step: Step) => { href: Href; replace: true } {
  const next = useNext();
  return (pathname) => ({ href: { pathname, params: { next } }, replace: true });
}

/** Whoever signs in here next must not meet this user's address. */
export function forgetSteps(): void {
  forgetCode();
  carryAddress('');
}

export function useLeaveOnceSignedIn(): void {
  const next = useNext();
  const isSignedIn = useProfile() !== null;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isSignedIn || !isFocused) return;
    router.dismissTo(next);
    forgetSteps();
  }, [isSignedIn, isFocused, next]);
}
