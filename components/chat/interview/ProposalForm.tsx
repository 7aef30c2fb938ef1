import { yupResolver } from '@hookform/resolvers/yup';
import { isFuture } from 'date-fns/isFuture';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhoneWarning } from '@/components/chat/PhoneWarning';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { containsPhoneNumber } from '@/domain/phone';
import { type InterviewProposal, interviewProposalSchema } from '@/domain/schemas/chat';
import { problem } from '@/domain/schemas/problems';
import { useSendInterviewStep } from '@/lib/features/chat/interview';
import { useProblemText } from '@/lib/translations/problem-text';
import { TimesPicker } from './TimesPicker';

interface ProposalFormProps {
  conversationId: string;
  /** The place to begin with. */
  place: string;
  title: string;
  hint?: string;
  onSend?: () => void;
  children: (show: () => void) => ReactElement;
}

/** A button and its sheet. What was entered stays when the sheet is closed. */
export function ProposalForm({
  conversationId,
  place,
  title,
  hint,
  onSend,
  children,
}: ProposalFormProps): ReactElement {
  const { t } = useTranslation('interview');
  const problemText = useProblemText();
  const proposal = useSendInterviewStep(conversationId);
  const [open, setOpen] = useState(false);
  const [withPhoneNumber, setWithPhoneNumber] = useState<InterviewProposal>();
  const { control, handleSubmit, reset, setError, setValue, formState } = useForm({
    resolver: yupResolver(interviewProposalSchema),
    defaultValues: { step: 'proposal', times: [], place },
  });
  const { field: times, fieldState } = useController({ control, name: 'times' });
  const { isDirty } = formState;
  const timesError =
    fieldState.error && (times.value.length === 0 ? t('noTime') : problemText(fieldState.error.message));

  const show = (): void => {
    if (!isDirty) reset({ step: 'proposal', times: [], place });
    setOpen(true);
  };

  const send = (values: InterviewProposal): void =>
    proposal.mutate(values, {
      onSuccess: () => {
        setOpen(false);
        reset();
        onSend?.();
      },
    });

  const submit = handleSubmit((values) => {
    if (!values.times.every((time) => isFuture(time))) setError('times', { message: problem('time_passed') });
    else if (containsPhoneNumber(values.place)) setWithPhoneNumber(values);
    else send(values);
  });

  return (
    <>
      {children(show)}
      <Sheet
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        footer={
          <>
            {timesError ? <Notice kind="error" text={timesError} /> : null}
            <ErrorNotice error={proposal.error} />
            <Button label={t('send')} busy={proposal.isPending} onPress={() => void submit()} />
          </>
        }
      >
        {hint ? <Text color="muted">{hint}</Text> : null}
        <FormTextField control={control} name="place" label={t('place')} icon="location-outline" />
        <TimesPicker value={times.value} onChange={times.onChange} />
        {withPhoneNumber && (
          <PhoneWarning
            text={withPhoneNumber.place}
            onChangeText={(text) => setValue('place', text, { shouldDirty: true })}
            onSend={() => send(withPhoneNumber)}
            onClose={() => setWithPhoneNumber(undefined)}
          />
        )}
      </Sheet>
    </>
  );
}
