import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { line, number, record } from './fields';

export const latitude = number({ min: -90, max: 90 });
export const longitude = number({ min: -180, max: 180 });

export const pointSchema = record({ lat: latitude, lng: longitude });

export const placeQuerySchema = record({ query: line(LIMITS.address) });
export type PlaceQuery = InferType<typeof placeQuerySchema>;
