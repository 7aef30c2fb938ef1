import { Linking } from 'react-native';
import { create } from 'zustand';
import { jobPagePath, posterPath } from '@/domain/page-paths';
import { serverUrl } from '@/lib/core/config';

/** The job that My Jobs invites the employer to share. */
export const useJustPublished = create<{ jobId: string | null }>(() => ({ jobId: null }));

export const jobPageUrl = (jobId: string): string => serverUrl() + jobPagePath(jobId);

export const openJobPage = (jobId: string): void => void Linking.openURL(jobPageUrl(jobId));

export const openPoster = (jobId: string): void => void Linking.openURL(serverUrl() + posterPath(jobId));
