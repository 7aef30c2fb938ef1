import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/content/Fact';
import { Button } from '@/components/shared/controls/Button';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { RadioList } from '@/components/shared/forms/RadioList';
import { useFormField } from '@/components/shared/forms/use-form-field';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { LIMITS } from '@/domain/limits';
import { type ReportInput, reportSchema, type Subject } from '@/domain/schemas/safety';
import { REPORT_REASONS } from '@/domain/vocabulary';
import { showFieldErrors } from '@/lib/api/field-errors';
import { showToast } from '@/lib/device/toast';
import { useFileReport } from '@/lib/features/safety/reports';

interface ReportSheetProps {
  visible: boolean;
  subject: Subject;
  name: string;
  onClose: () => void;
}

function ReportForm({ subject, name, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const report = useFileReport();
  const [askingToDiscard, setAskingToDiscard] = useState(false);
  const { control, handleSubmit, getValues, setError } = useForm<ReportInput>({
    resolver: yupResolver(reportSchema),
    defaultValues: subject,
  });
  const reason = useFormField({ control, name: 'reason' });

  const send = handleSubmit((input) =>
    report.mutate(input, {
      onSuccess: () => {
        onClose();
        showToast('success', t('report.sent'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  const close = (): void => {
    if (report.isPending) return;
    if (getValues('note')?.trim()) setAskingToDiscard(true);
    else onClose();
  };

  return (
    <Sheet
      visible
      title={t('report.title', { name })}
      onClose={close}
      footer={
        <>
          <ErrorNotice error={report.error} />
          <Button label={t('report.send')} busy={report.isPending} onPress={() => void send()} />
        </>
      }
    >
      <RadioList
        label={t('report.reason')}
        options={REPORT_REASONS}
        labelOf={(option) => t(`reason.${option}`)}
        value={REPORT_REASONS.find((option) => option === reason.value)}
        onChange={reason.onChange}
        error={reason.error && t('report.noReason')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('report.note')}
        optional
        multiline
        limit={LIMITS.reportNote.max}
      />
      <Fact icon="shield-checkmark-outline" text={t('report.discreet')} />
      <Dialog
        visible={askingToDiscard}
        icon="trash-outline"
        tone="danger"
        title={t('report.discardTitle')}
        text={t('report.discardText')}
        confirm={{ label: t('common:discard'), onPress: onClose }}
        onClose={() => setAskingToDiscard(false)}
      />
    </Sheet>
  );
}

/** Each opening starts a new report. */
export function ReportSheet(props: ReportSheetProps): ReactElement | null {
  return props.visible ? <ReportForm {...props} /> : null;
}
