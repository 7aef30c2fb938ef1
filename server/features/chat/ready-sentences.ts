import { ALL_READY_SENTENCES } from '@/domain/ready-sentences';
import type { Locale } from '@/domain/vocabulary';
import { i18n } from '@/server/i18n';

/** For an export: ready sentences as this reader saw them. */
export async function* withSentencesIn(
  locale: Locale,
  messages: AsyncIterable<{ sentence?: unknown }>,
): AsyncGenerator<object> {
  const t = i18n.getFixedT(locale, 'sentences');
  for await (const message of messages) {
    const sentence = ALL_READY_SENTENCES.find((known) => known === message.sentence);
    yield sentence ? { ...message, body: t(`say.${sentence}`) } : message;
  }
}
