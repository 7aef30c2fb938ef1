import { employerMail } from './employer-mail';
import { mail } from './mail';
import { pages } from './pages';

/** Only the server words these, so the app's first load leaves them out. */
export const serverNamespaces = { mail, employerMail, pages };
