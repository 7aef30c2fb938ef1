import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable, type TouchableProps } from '@/components/shared/controls/Touchable';
import { Direction } from '@/components/shared/layout/Direction';
import { shadows } from '@/components/shared/theme/shadows';
import type { SwipeDirection } from '@/domain/vocabulary';
import { useUndo } from '@/lib/features/discover/swipes';
import { CHOICES } from './choices';

interface RoundButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  label: string;
  icon: IconName;
  size?: number;
  primary?: boolean;
}

function RoundButton({ label, icon, size = 44, primary, ...props }: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="max-w-[4.875rem] shrink grow items-center gap-[3px] rounded-xl"
      {...props}
    >
      <View
        className={`items-center justify-center rounded-full ${primary ? 'bg-action' : 'border border-hairline bg-surface'}`}
        style={[shadows.card, { width: size, height: size }]}
      >
        <Icon name={icon} size={size / 2} color={primary ? 'inverse' : 'ink'} />
      </View>
      <Text variant="micro" color={primary ? 'action-ink' : 'muted'} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

function UndoButton(): ReactElement {
  const { t } = useTranslation('discover');
  const undo = useUndo();
  return <RoundButton label={t('undo')} icon="arrow-undo-outline" disabled={!undo} onPress={undo} />;
}

interface Props {
  roomy: boolean;
  onChoose: (direction: SwipeDirection) => void;
  onSave: () => void;
  onOpen: () => void;
}

export const DeckButtons = memo(function DeckButtons({
  roomy,
  onChoose,
  onSave,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation(['discover', 'jobLists']);
  const size = roomy ? 64 : 48;
  return (
    // Apply lies where a swipe applies, in every language.
    <Direction value="ltr" className={`flex-row items-end justify-center ${roomy ? 'pb-3 pt-1' : 'pb-1.5'}`}>
      <UndoButton />
      <RoundButton label={t('skip')} icon={CHOICES.left.icon} size={size} onPress={() => onChoose('left')} />
      <RoundButton label={t('jobLists:save')} icon="bookmark-outline" onPress={onSave} />
      <RoundButton
        label={t('apply')}
        icon={CHOICES.right.icon}
        size={size}
        primary
        onPress={() => onChoose('right')}
      />
      <RoundButton label={t('details')} icon="reader-outline" onPress={onOpen} />
    </Direction>
  );
});
