import { expect, test } from 'vitest';
import { doubtEmail } from './doubt-email.ts';

test.each([
  ['gmail', 'gmail.com'],
  ['gmial.com', 'gmail.com'],
  ['GMAI.com ', 'gmail.com'],
  ['gnail.con', 'gmail.com'],
  ['gmail.se', 'gmail.com'],
  ['gmail.c', 'gmail.com'],
  ['iclod.com', 'icloud.com'],
  ['hotmial.se', 'hotmail.se'],
  ['hotmail.co', 'hotmail.com'],
  ['outlok.de', 'outlook.de'],
  ['yahooo.co.uk', 'yahoo.co.uk'],
  ['bredbnad.net', 'bredband.net'],
  ['telia.con', 'telia.com'],
])('suggests for anna@%s anna@%s', (typed, meant) => {
  expect(doubtEmail(`anna@${typed}`)).toEqual({ suggestion: `anna@${meant}` });
});

test.each(['hotmail', 'telia', 'fiskevård', 'live.s'])('only questions anna@%s', (domain) => {
  expect(doubtEmail(`anna@${domain}`)).toEqual({ suggestion: null });
});

test.each(
  `gmail.com googlemail.com hotmail.com hotmail.se hotmail.no hotmail.co.uk outlook.com outlook.se
  outlook.com.au live.se live.dk msn.com icloud.com me.com mac.com yahoo.se yahoo.co.jp yahoo.com.co
  ymail.com mail.com email.com email.cz mail.ru mail.de mail.ch hey.com aol.com gmx.de gmx.at gmx.net
  web.de t-online.de freenet.de posteo.de telia.com telia.se teliamail.dk tele2.se comhem.se
  bredband.net bredband2.com bahnhof.se spray.se passagen.se swipnet.se glocalnet.net ownit.nu
  online.no altibox.no jubii.dk elisanet.fi wp.pl o2.pl onet.pl seznam.cz ziggo.nl kpnmail.nl
  orange.fr libero.it inbox.lv ukr.net proton.me protonmail.ch pm.me foxmail.com qq.com 163.com
  naver.com hanmail.net fastmail.fm tutanota.com student.lu.se gmail.example.org fiske.co
  fiskevård.example xn--fiskevrd-f0a.example`.split(/\s+/),
)('does not question anna@%s', (domain) => {
  expect(doubtEmail(`anna@${domain}`)).toBeNull();
});
