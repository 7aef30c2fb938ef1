import { PASSKEYS_PATH } from '@/domain/screen-paths';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { mailUser } from '@/server/mail/mail-user';

// Without the passkey's name, which whoever added it has chosen.
const TEXTS = {
  de: {
    subject: 'Neuer Passkey für dein Konto',
    added: 'Für dein Konto bei Kannwas wurde ein Passkey angelegt. Warst du das? Dann ist alles in Ordnung.',
    notYou:
      'Wenn nicht: Tippe in den Einstellungen auf „Überall abmelden“ und wähle „Auch alle Passkeys entfernen“.',
    link: 'Meine Passkeys ansehen',
  },
  en: {
    subject: 'A new passkey for your account',
    added: 'A passkey was added to your Kannwas account. If that was you, all is well.',
    notYou: 'If not, tap “Sign out everywhere” in Settings and choose “Remove all passkeys too”.',
    link: 'See my passkeys',
  },
} satisfies Record<Locale, object>;

export function mailNewPasskey(ctx: Context, { userId }: { userId: string }): Promise<void> {
  return mailUser(ctx, userId, (locale) => {
    const { subject, added, notYou, link } = TEXTS[locale];
    return { subject, blocks: [added, notYou, { label: link, url: ctx.config.publicUrl + PASSKEYS_PATH }] };
  });
}
