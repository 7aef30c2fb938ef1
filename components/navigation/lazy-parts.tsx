import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { type FallbackProps, PaneFallback } from './lazy-chunk';
import { screensChunk } from './screens-chunk';

// What Discover, Chat and the tabs show of the other screens' chunk. A direct import would pull it into the first load.

function InterviewFallback({ onRetry }: FallbackProps): ReactElement {
  const { t } = useTranslation('interview');
  return <IconButton disabled icon="calendar-outline" tone="action" label={t('propose')} onPress={onRetry} />;
}

export const ProposeInterview = screensChunk.component(
  (screens) => screens.ProposeInterview,
  InterviewFallback,
  { canWait: true },
);

export const DetailsPane = screensChunk.component((screens) => screens.DetailsPane, PaneFallback);

export const ReportSheet = screensChunk.component(
  (screens) => screens.ReportSheet,
  ({ visible, error, onRetry }) => visible && <ErrorNotice error={error} onRetry={onRetry} />,
);

export const InstallOffer = screensChunk.component(
  (screens) => screens.InstallOffer,
  () => null,
);
