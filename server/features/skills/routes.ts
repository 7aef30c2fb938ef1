import { SKILLS } from '@/domain/catalogue/skills';
import { type Route, route } from '@/server/http/route';

export const skillRoutes: Route[] = [route('GET /skills', { for: 'public' }, () => ({ items: SKILLS }))];
