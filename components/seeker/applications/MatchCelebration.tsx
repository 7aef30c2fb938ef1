import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Rise } from '@/components/shared/overlays/Rise';
import { Announced } from '@/components/shared/states/Announced';
import { shadows } from '@/components/shared/theme/shadows';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';
import { chatPath } from '@/domain/screen-paths';
import { MATCH_CELEBRATION, useLatestMatch } from '@/lib/features/applications/news';
import { useInView } from '@/lib/features/chat/in-view';
import { Confetti } from './Confetti';

const SHOWN_MS = 8000;

function MatchBanner({
  company,
  conversationId,
}: {
  company: string;
  conversationId: string;
}): ReactElement | null {
  const { t } = useTranslation(['applications', 'common']);
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  const uncovered = useIsFocused();
  const [over, setOver] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  useEffect(() => {
    if (hasFocus) return;
    const timer = setTimeout(() => setOver(true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [hasFocus]);
  if (over || !uncovered) return null;

  const text = t('match.text', { company });
  return (
    <View className="absolute w-full max-w-[440px] self-center px-2" style={{ top: top + 8 }}>
      <Rise distance={-48}>
        <Announced
          text={`${t('match.title')} ${text}`}
          className="flex-row items-start rounded-2xl border border-success bg-surface"
          style={shadows.floating}
        >
          <Touchable
            href={chatPath(conversationId)}
            onPress={() => setOver(true)}
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
            className="flex-1 flex-row items-center gap-3 rounded-2xl py-3 ps-3"
          >
            <View>
              {!still && <Confetti />}
              <IconDisc icon="sparkles" tone="success" size={52} />
            </View>
            <View className="flex-1">
              <Text variant="cardTitle">{t('match.title')}</Text>
              <Text variant="small" color="muted" numberOfLines={4}>
                {text}
              </Text>
              <Text variant="label" color="action-ink" className="pt-1">
                {t('openChat')}
              </Text>
            </View>
          </Touchable>
          <IconButton icon="close" label={t('common:close')} onPress={() => setOver(true)} />
        </Announced>
      </Rise>
    </View>
  );
}

/** Floats over a seeker's screens for a moment. It takes no focus, so a swipe or a sentence can be finished. */
export function MatchCelebration(): ReactElement | null {
  const match = useLatestMatch();
  useInView(MATCH_CELEBRATION);
  if (!match?.conversationId) return null;
  return <MatchBanner key={match.id} company={match.companyName} conversationId={match.conversationId} />;
}
