import { networkInterfaces } from 'node:os';
import type { Mail } from '@/server/mail/mailer';
import { DEMO_EMPLOYER, DEMO_FIRM, DEMO_SEEKER, FIRM_MEMBERS } from './demo/people';
import { signInCodeIn } from './mail-fake';
import type { Ports } from './ports';

export function printMail({ to, subject, text }: Mail): void {
  const code = signInCodeIn(text);
  if (code) console.log(`Sign-in code for ${to}: ${code}`);
  else console.log([`Mail to ${to}: ${subject}`, ...new Set(text.match(/^https?:\/\/\S+$/gm))].join('  '));
}

export function printWelcome(ports: Ports): void {
  const onNetwork = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${ports.app}`);
  console.log(`
Kannwas is ready: http://localhost:${ports.app}

  Seeker    ${DEMO_SEEKER.email}
  Employer  ${DEMO_EMPLOYER.email}
  Big firm  ${DEMO_FIRM.email}, with ${FIRM_MEMBERS.join(' and ')}
  Phone     ${onNetwork.join(' or ') || 'needs a network that this computer is in'}
  Server    http://localhost:${ports.server}

Any other address signs up as a new user. Sign-in codes and mails appear here.
Ctrl-C stops everything. \`npm run dev -- --reset\` starts with fresh demo data.
`);
}
