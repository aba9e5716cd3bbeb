interface Sms {
  /** The license that it tells of. */
  id: string;
  /** In E.164, such as `+46701740605`. */
  to: string;
  text: string;
}

export interface SmsProvider {
  /** Gives the provider's reference. After a failure, the message may or may not have been sent. */
  send(sms: Sms): Promise<string>;
  /** The references of the messages that were sent to a number since then. */
  listSent(to: string, since: Date): Promise<string[]>;
}

/** A provider, and how much the operator lets it send. */
export interface SmsService {
  provider: SmsProvider;
  /** Whose mobile numbers get messages, as ISO 3166 codes. */
  countries: string[];
  mostADay: number;
}

/** Sweden, its neighbours and where most visiting anglers come from. */
export const DEFAULT_SMS_LIMITS = {
  countries: ['SE', 'NO', 'DK', 'FI', 'DE', 'NL', 'PL'],
  mostADay: 2000,
};
