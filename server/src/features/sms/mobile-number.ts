import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/mobile';

/** Null for a landline or a premium-rate number. One without a country code is read as Swedish. */
export function mobileNumber(phone: string | null): PhoneNumber | null {
  const number = parsePhoneNumberFromString(phone ?? '', 'SE');
  return number?.getType() === 'MOBILE' ? number : null;
}
