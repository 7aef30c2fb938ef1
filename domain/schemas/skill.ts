import { string } from './fields';
import { problem } from './problems';

// Only the form is checked here, which keeps the catalogue out of the app's first load. The server knows the ids.
export const skillId = string().matches(/^[a-z\d-]{1,80}$/, problem('unknown_skill'));
