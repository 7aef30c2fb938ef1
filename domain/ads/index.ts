export { readJobFile } from '@/domain/uploads/read-job-file';
export { readRows } from '@/domain/uploads/read-rows';
export { readAd } from './read-ad';
