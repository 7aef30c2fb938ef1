import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Touchable } from '@/components/shared/controls/Touchable';
import { shadows } from '@/components/shared/theme/shadows';

// A message that arrives in plain sight is unseen for an instant, too.
const SIGN_DELAY_MS = 600;

function UnseenSign({ count, onPress }: { count: number; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('chat');
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SIGN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;

  return (
    <View className="absolute bottom-3 max-w-[62%] self-center rounded-full" style={shadows.floating}>
      <Touchable className="flex-row items-center gap-1.5 rounded-full bg-action px-4" onPress={onPress}>
        <Icon name="chevron-down" size={18} color="inverse" />
        <Text variant="label" color="inverse">
          {t('unseen', { count })}
        </Text>
      </Touchable>
    </View>
  );
}

interface ScrollAidsProps {
  unseenCount: number;
  scrolledAway: boolean;
  showUnseen: () => void;
  showLatest: () => void;
}

/** Floats over the end of the thread. */
export function ScrollAids({
  unseenCount,
  scrolledAway,
  showUnseen,
  showLatest,
}: ScrollAidsProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <>
      {unseenCount > 0 && <UnseenSign count={unseenCount} onPress={showUnseen} />}
      {scrolledAway && (
        <View className="absolute bottom-3 end-4 rounded-full bg-surface" style={shadows.floating}>
          <IconButton icon="chevron-down" label={t('toLatest')} onPress={showLatest} />
        </View>
      )}
    </>
  );
}
