import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { jobPath } from '@/domain/screen-paths';
import { forgetWantedJob, useWantedJob } from '@/stores/wanted-job';

/** Opens the job that brought the seeker here over this screen. Applying stays their own step. */
export function useOpenWantedJob(): void {
  const id = useWantedJob()?.id;
  useFocusEffect(
    useCallback(() => {
      if (!id) return;
      forgetWantedJob();
      router.push(jobPath(id));
    }, [id]),
  );
}
