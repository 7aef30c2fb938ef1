import { PASSKEYS_PATH } from '@/domain/screen-paths';
import type { Context } from '@/server/context';
import { i18n } from '@/server/i18n';
import { mailUser } from '@/server/mail/mail-user';

// Without the passkey's name, which whoever added it has chosen.
export function mailNewPasskey(ctx: Context, { userId }: { userId: string }): Promise<void> {
  return mailUser(ctx, userId, (locale) => {
    const t = i18n.getFixedT(locale, 'mail', 'passkey');
    return {
      subject: t('subject'),
      blocks: [t('added'), t('notYou'), { label: t('link'), url: ctx.config.publicUrl + PASSKEYS_PATH }],
    };
  });
}
