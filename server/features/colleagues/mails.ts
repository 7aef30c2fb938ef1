import { eq } from 'drizzle-orm';
import { INVITATIONS_PATH } from '@/domain/screen-paths';
import { INVITATION_DAYS } from '@/domain/types/invitation';
import type { Locale } from '@/domain/vocabulary';
import type { QueuedTasks } from '@/server/background/queue';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { invitations } from '@/server/db/schema/invitations';
import { companies } from '@/server/db/schema/profiles';
import { findUserByAddress } from '@/server/features/auth/addresses';
import { layOut } from '@/server/mail/layout';
import { mailUser } from '@/server/mail/mail-user';
import { sendQueuedMail } from '@/server/mail/send-queued-mail';

const TEXTS = {
  de: {
    invitation: {
      subject: 'Eine Firma lädt dich zu Kannwas ein',
      intro: (company: string) =>
        `Die Firma „${company}“ lädt dich ein, mit ihr Jobs auszuschreiben und Bewerbungen zu bearbeiten.`,
      how: `Wähle „Ich stelle ein“ und melde dich mit dieser Adresse an. Die Einladung gilt ${INVITATION_DAYS} Tage.`,
      link: 'Einladung ansehen',
      notYou:
        'Du kennst die Firma nicht? Dann musst du nichts tun. Wir löschen die Einladung, wenn sie abläuft.',
    },
    removed: {
      subject: 'Du gehörst nicht mehr zum Team',
      text: 'Du wurdest bei Kannwas aus deiner Firma entfernt. Deine Jobs und Chats wurden übergeben. Dein Konto bleibt.',
    },
    company_deleted: {
      subject: 'Deine Firma wurde bei Kannwas gelöscht',
      text: 'Die Leitung hat ihr Konto und damit die Firma gelöscht. Alle Jobs und Chats sind beendet. Dein Konto bleibt.',
    },
    made_owner: {
      subject: 'Du leitest jetzt deine Firma bei Kannwas',
      text: 'Dir wurde die Leitung übergeben. In den Einstellungen verwaltest du jetzt das Firmenprofil und das Team.',
    },
  },
  en: {
    invitation: {
      subject: 'A company invites you to Kannwas',
      intro: (company: string) =>
        `The company “${company}” invites you to post jobs and handle applications with them.`,
      how: `Choose “I'm hiring” and sign in with this address. The invitation lasts ${INVITATION_DAYS} days.`,
      link: 'See the invitation',
      notYou:
        'You do not know this company? Then there is nothing to do. We delete the invitation when it expires.',
    },
    removed: {
      subject: 'You are no longer in the team',
      text: 'You were removed from your company on Kannwas. Your jobs and chats were handed over. Your account stays.',
    },
    company_deleted: {
      subject: 'Your company was deleted on Kannwas',
      text: 'The owner has deleted their account, and the company with it. All jobs and chats have ended. Your account stays.',
    },
    made_owner: {
      subject: 'You now own your company on Kannwas',
      text: 'The company was handed over to you. You now manage its profile and its team in Settings.',
    },
  },
} satisfies Record<Locale, object>;

/** In the language of the address's account, else in the owner's. */
export async function mailInvitation(
  ctx: Context,
  { invitationId }: QueuedTasks['mail_invitation'],
): Promise<void> {
  const { db, config } = ctx;
  const [found] = await db
    .select({ to: invitations.email, company: companies.name, locale: users.locale })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .innerJoin(users, eq(users.id, companies.ownerUserId))
    .where(eq(invitations.id, invitationId));
  if (!found) return;
  const { locale } = (await findUserByAddress(db, found.to)) ?? found;
  const { subject, intro, how, link, notYou } = TEXTS[locale].invitation;
  const blocks = [
    intro(found.company),
    how,
    { label: link, url: config.publicUrl + INVITATIONS_PATH },
    notYou,
  ];
  await sendQueuedMail(ctx, { to: found.to, ...layOut({ locale, subject, blocks }, config.operator) });
}

export function mailTeamChange(
  ctx: Context,
  { userId, change }: QueuedTasks['mail_team_change'],
): Promise<void> {
  return mailUser(ctx, userId, (locale) => {
    const { subject, text } = TEXTS[locale][change];
    return { subject, blocks: [text] };
  });
}
