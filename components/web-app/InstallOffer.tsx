import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferBanner } from '@/components/shared/states/OfferBanner';
import { itemsOf } from '@/lib/core/pages';
import { useSession } from '@/lib/core/session';
import { useOwnApplications } from '@/lib/features/applications/own-applications';
import { usePostings } from '@/lib/features/jobs/postings';
import { useInstallation } from '@/lib/web-app/installation';
import { claimInstallOffer } from '@/stores/install-offer';
import { InstallSteps } from './InstallSteps';

function OfferOnce(): ReactElement | null {
  const { t } = useTranslation('install');
  const { prompt } = useInstallation();
  const [step, setStep] = useState<'offer' | 'steps'>();
  const close = (): void => setStep(undefined);
  useEffect(() => void claimInstallOffer().then((isFirst) => isFirst && setStep('offer')), []);
  if (!step) return null;
  return (
    <>
      <OfferBanner
        text={t('offer')}
        accept={{ label: t('action'), onPress: prompt ?? (() => setStep('steps')) }}
        decline={{ label: t('notNow'), onPress: close }}
      />
      <InstallSteps visible={step === 'steps'} onClose={close} />
    </>
  );
}

const AfterApplying = (): ReactNode => itemsOf(useOwnApplications().data).length > 0 && <OfferOnce />;
const AfterPosting = (): ReactNode => itemsOf(usePostings().data).length > 0 && <OfferOnce />;

/** Waits until the user has a reason to come back: an application or a job of their own. */
export function InstallOffer(): ReactElement | null {
  const { role } = useSession();
  const { prompt, byHand } = useInstallation();
  if (!prompt && !byHand) return null;
  return role === 'seeker' ? <AfterApplying /> : <AfterPosting />;
}
