import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { RadioList } from '@/components/shared/forms/RadioList';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { useColleagueName, useMembers } from '@/lib/features/members/members';

interface ColleagueSheetProps {
  title: string;
  text: string;
  action: string;
  /** Who has the job or the chat now. */
  exceptId: string;
  onChoose: (userId: string) => Promise<unknown>;
  onClose: () => void;
}

export function ColleagueSheet({
  title,
  text,
  action,
  exceptId,
  onChoose,
  onClose,
}: ColleagueSheetProps): ReactElement {
  const { t } = useTranslation('applicants');
  const nameOf = useColleagueName();
  const options = (useMembers().data?.items ?? [])
    .map(({ userId }) => userId)
    .filter((id) => id !== exceptId);
  const [chosen, setChosen] = useState(options.length === 1 ? options[0] : undefined);
  const { mutate, isPending, error } = useMutation({ mutationFn: onChoose });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={action}
            disabled={!chosen}
            busy={isPending}
            onPress={() => chosen && mutate(chosen)}
          />
        </>
      }
    >
      <Text color="muted">{text}</Text>
      <RadioList
        label={t('colleague')}
        options={options}
        labelOf={nameOf}
        value={chosen}
        onChange={setChosen}
      />
    </Sheet>
  );
}
