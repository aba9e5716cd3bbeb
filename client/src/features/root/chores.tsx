import type { ReactNode } from 'react';
import { MailLanguage } from '@/features/account/mail-language';
import { KeepLicensePictures } from '@/features/area/kept-pictures';
import { ResumePayment } from '@/features/payments/resume-payment';

/** What goes on behind every screen for someone who has signed in or is paying. */
export default function Chores(): ReactNode {
  return (
    <>
      <KeepLicensePictures />
      <MailLanguage />
      <ResumePayment />
    </>
  );
}
