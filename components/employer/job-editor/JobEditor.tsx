import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { EndJobDialog } from '@/components/employer/jobs/EndJobDialog';
import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { AfterPaint } from '@/components/shared/layout/AfterPaint';
import { Column } from '@/components/shared/layout/Column';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { ScrollBody, type ScrollBodyRef } from '@/components/shared/layout/ScrollBody';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { Announced } from '@/components/shared/states/Announced';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { usePendingInput } from '@/components/shared/forms/use-pending-input';
import type { JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { ApiError } from '@/lib/api/api-error';
import { showFieldErrors } from '@/lib/api/field-errors';
import { showToast } from '@/lib/device/toast';
import { jobState } from '@/domain/job-state';
import { useJustPublished } from '@/lib/features/jobs/sharing';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';
import { CardPreview } from './CardPreview';
import { FIELD_ORDER } from './job-form';
import { MatchingSections } from './MatchingSections';
import { OfferSection } from './OfferSection';
import { PasteSection } from './PasteSection';
import { PlaceSection } from './PlaceSection';
import { StatusSection } from './StatusSection';
import type { Editing } from './use-editing';
import { catchUpWithTexts } from './use-ticks';
import { WorkSection } from './WorkSection';

interface JobEditorProps {
  editing: Editing;
  /** The job as the server has it. */
  saved?: JobPosting;
  /** How many jobs one Save posts. */
  jobCount?: number;
  /** Gives nothing if the employer has thought better of it. */
  onSave: (input: JobInput) => Promise<JobPosting | undefined>;
}

export function JobEditor({ editing, saved, jobCount = 1, onSave }: JobEditorProps): ReactElement {
  const { form, kind } = editing;
  const { t } = useTranslation(['jobEditor', 'myJobs', 'common']);
  const wide = useIsWide();
  const { errors } = useFormState({ control: form.control });
  const pendingInput = usePendingInput();
  const body = useRef<ScrollBodyRef>(null);
  const [areaTop, setAreaTop] = useState(0);
  const [failure, setFailure] = useState<unknown>();
  const [askingToClose, setAskingToClose] = useState(false);
  const [saving, setSaving] = useState(false);
  const [done, setDone] = useState(false);
  const wrong = FIELD_ORDER.find((name) => errors[name]);
  const refusal = wrong && t('common:checkFields', { fields: t(`field.${wrong}`) });

  useEffect(() => {
    if (done) router.dismissTo('/employer/jobs');
  }, [done]);

  // Chips take no focus on a phone, so the area is scrolled to.
  const showFirst = (problems: object): boolean => {
    const first = FIELD_ORDER.find((name) => name in problems);
    if (first === 'area') {
      Keyboard.dismiss();
      body.current?.scrollTo({ y: areaTop, animated: false });
    } else if (first) form.setFocus(first);
    return first !== undefined;
  };

  const send = async (input: JobInput): Promise<void> => {
    try {
      const job = await onSave(input);
      if (!job) return;
      editing.finish();
      if (job.status === 'open' && !saved?.wasPublished) useJustPublished.setState({ jobId: job.id });
      else
        showToast(
          'success',
          job.status === saved?.status ? t('common:saved') : t(`myJobs:nowIs.${jobState(job)}`),
        );
      if (job.status === 'open') askForNotificationsOnce();
      setDone(true);
    } catch (error) {
      showFieldErrors(error, form.setError);
      if (!(error instanceof ApiError && showFirst(error.fields ?? {}))) setFailure(error);
    }
  };

  const sendOrAsk = async (input: JobInput): Promise<void> => {
    if (input.status === 'closed' && saved?.waitingApplicants) setAskingToClose(true);
    else await send(input);
  };

  const submit = async (onValid: typeof send): Promise<void> => {
    setFailure(undefined);
    setAskingToClose(false);
    setSaving(true);
    await catchUpWithTexts(editing);
    if (await pendingInput.takeAll()) await form.handleSubmit(onValid, showFirst)();
    setSaving(false);
  };

  const pauseInstead = (): void => {
    form.setValue('status', 'draft', { shouldDirty: true });
    void submit(send);
  };

  const footer = (
    <>
      {refusal && (
        <Announced text={refusal}>
          <Text variant="label" color="danger-ink">
            {refusal}
          </Text>
        </Announced>
      )}
      <ErrorNotice error={failure} />
      <Button
        label={jobCount > 1 ? t('saveMany', { count: jobCount }) : t('common:save')}
        busy={saving || done}
        onPress={() => void submit(sendOrAsk)}
      />
    </>
  );

  return (
    <Column className="flex-1 flex-row">
      <ScrollBody ref={body} footer={footer}>
        {kind === 'copy' && <Notice icon="copy" text={t('copyHint')} />}
        {kind === 'copy' && <PlaceSection editing={editing} />}
        {kind === 'new' && <PasteSection editing={editing} pendingInput={pendingInput} />}
        <WorkSection form={form} />
        <MatchingSections
          editing={editing}
          pendingInput={pendingInput}
          onAreaLayout={({ nativeEvent }) => setAreaTop(nativeEvent.layout.y)}
        />
        <AfterPaint>
          <OfferSection form={form} />
          {kind !== 'copy' && <PlaceSection editing={editing} />}
          <StatusSection form={form} wasPublished={saved?.wasPublished ?? false} />
          {!wide && <CardPreview form={form} />}
        </AfterPaint>
      </ScrollBody>
      {wide && (
        <View className="w-[390px] border-l border-hairline">
          <ScrollView {...scrollDefaults} contentContainerClassName="p-4">
            <CardPreview form={form} />
          </ScrollView>
        </View>
      )}
      {askingToClose && saved && (
        <EndJobDialog
          jobs={[saved]}
          ending="close"
          onConfirm={() => void submit(send)}
          onPause={pauseInstead}
          onClose={() => setAskingToClose(false)}
        />
      )}
      <LeaveGuard active={editing.atRisk && !done} />
    </Column>
  );
}
