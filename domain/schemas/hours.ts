import { TIMES, WORKLOADS } from '@/domain/vocabulary';
import { choice, set } from './fields';

// A job lists what is on offer and a seeker what they can do. An empty list rules nothing out.
export const workloads = set(choice(WORKLOADS), { min: 0, max: WORKLOADS.length }).optional();
export const times = set(choice(TIMES), { min: 0, max: TIMES.length }).optional();
