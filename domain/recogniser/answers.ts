import type { Area } from '@/domain/vocabulary';
import { recognise } from './recognise';

export function readFirstName(text: string): string | null {
  return text.trim().split(/\s+/).pop() || null;
}

export function readAreas(text: string): Area[] {
  return recognise(text).areas;
}

export function readJobType(text: string): 'flexible' | 'permanent' | 'both' | null {
  if (/beides|both/i.test(text)) return 'both';
  if (/flexib/i.test(text)) return 'flexible';
  return /fest|permanent/i.test(text) ? 'permanent' : null;
}

export function readRadiusKm(text: string): number | null {
  return Number(/\d+/.exec(text)?.[0]) || null;
}

export function readPlaceQuery(text: string): string {
  return text.replace(/^.*\bin /, '').trim();
}
