import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog } from '@/components/shared/overlays/Dialog';

/** Asks before a screen with unsaved changes is left. To leave after a save, render it inactive first. */
export function LeaveGuard({ active, onDiscard }: { active: boolean; onDiscard?: () => void }): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);

  const leave = (): void => {
    setHeld(null);
    onDiscard?.();
    if (held) navigation.dispatch(held);
  };

  return (
    <Dialog
      visible={held !== null}
      onClose={() => setHeld(null)}
      icon="create"
      tone="warning"
      title={t('leaveQuestion')}
      text={t('leaveEffect')}
      cancel={{ label: t('keepEditing') }}
      confirm={{ label: t('common:discard'), variant: 'danger', onPress: leave }}
    />
  );
}
