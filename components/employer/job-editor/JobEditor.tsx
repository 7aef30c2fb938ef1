import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { EndJobDialog } from '@/components/employer/jobs/EndJobDialog';
import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Column } from '@/components/shared/layout/Column';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { ScrollBody, type ScrollBodyRef } from '@/components/shared/layout/ScrollBody';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { Announced } from '@/components/shared/states/Announced';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import type { JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { ApiError } from '@/lib/api/api-error';
import { showFieldErrors } from '@/lib/api/field-errors';
import { showToast } from '@/lib/device/toast';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';
import { CardPreview } from './CardPreview';
import { FIELD_ORDER, type SectionProps } from './job-form';
import { MatchingSections } from './MatchingSections';
import { OfferSection } from './OfferSection';
import { PlaceSection } from './PlaceSection';
import { StatusSection } from './StatusSection';
import { WorkSection } from './WorkSection';

interface JobEditorProps extends SectionProps {
  /** A new job is kept on the device as it is typed; the others ask before they are left. */
  mode: 'new' | 'copy' | 'edit';
  /** The job as the server has it. */
  saved?: JobPosting;
  onSave: (input: JobInput) => Promise<JobPosting>;
}

export function JobEditor({ form, mode, saved, onSave }: JobEditorProps): ReactElement {
  const { t } = useTranslation(['jobEditor', 'myJobs', 'common']);
  const wide = useIsWide();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const body = useRef<ScrollBodyRef>(null);
  const [areaTop, setAreaTop] = useState(0);
  const [failure, setFailure] = useState<unknown>();
  const [askingToClose, setAskingToClose] = useState(false);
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
      const { status } = await onSave(input);
      showToast('success', status === saved?.status ? t('common:saved') : t(`myJobs:nowIs.${status}`));
      if (status === 'open') askForNotificationsOnce();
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

  const submit = (onValid: typeof send): void => {
    setFailure(undefined);
    setAskingToClose(false);
    void form.handleSubmit(onValid, showFirst)();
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
      <Button label={t('common:save')} busy={isSubmitting || done} onPress={() => submit(sendOrAsk)} />
    </>
  );

  return (
    <Column className="flex-1 flex-row">
      <ScrollBody ref={body} footer={footer}>
        {mode === 'copy' && <Notice icon="copy" text={t('copyHint')} />}
        {mode === 'copy' && <PlaceSection form={form} />}
        <WorkSection form={form} />
        <MatchingSections form={form} onAreaLayout={({ nativeEvent }) => setAreaTop(nativeEvent.layout.y)} />
        <OfferSection form={form} />
        {mode !== 'copy' && <PlaceSection form={form} />}
        <StatusSection form={form} />
        {!wide && <CardPreview form={form} />}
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
          job={saved}
          ending="close"
          onConfirm={() => submit(send)}
          onClose={() => setAskingToClose(false)}
        />
      )}
      <LeaveGuard active={mode !== 'new' && isDirty && !done} />
    </Column>
  );
}
