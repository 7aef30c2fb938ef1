import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import type { Skill } from './catalogue/skills';
import type { UnseenEvent } from './events';
import type { FoundPlaces, Place, Point } from './geo';
import type { PushTokenInput, SettingsChange, UnsubscribeLink } from './schemas/account';
import type {
  ApplicantsQuery,
  Colleague,
  DeclineInput,
  DeclineManyInput,
  SeenApplicants,
} from './schemas/application';
import type {
  CodeAnswer,
  CodeRequest,
  Confirmation,
  InvitationInput,
  SignOutEverywhere,
} from './schemas/auth';
import type { BranchInput } from './schemas/branch';
import type { MessagesQuery, OutcomeInput } from './schemas/chat';
import type { CompanyInput } from './schemas/company';
import type { AccountStatusInput, RevokeInput } from './schemas/device';
import type { JobChange, JobInput } from './schemas/job';
import type { JobsChange, JobsQuery } from './schemas/job-list';
import type { SitemapQuery, VisitorReport } from './schemas/pages';
import type { PageQuery } from './schemas/paging';
import type { NewPasskey, PasskeyAnswer } from './schemas/passkey';
import type { PlaceQuery } from './schemas/place';
import type { ProfileChange, ProfileInput } from './schemas/profile';
import type { ReportInput, Subject } from './schemas/safety';
import type { SwipeInput, UndoSkipInput } from './schemas/swipe';
import type { GoneJobs, Upload, UploadAddresses } from './schemas/upload';
import type {
  Account,
  Badges,
  Block,
  Company,
  Operator,
  Passkey,
  PasskeyChallenge,
  SeekerProfile,
  SignedIn,
} from './types/account';
import type {
  Applicant,
  ApplicantTotals,
  Application,
  OwnApplication,
  Swipe,
  VisibleSeeker,
  WaitingJobs,
} from './types/application';
import type { Conversation, MessagePage } from './types/chat';
import type { JobCard, JobDetail, JobPosting, Opportunities, SavedJob } from './types/job';
import type { Invitation, SentInvitation } from './types/invitation';
import type { List, Page } from './types/list';
import type { PublicJob } from './types/public-job';
import type { Member } from './types/member';
import type { WiderSearches } from './types/wider-searches';
import type { LocatedAddress, ReferencedJob, RefusedJob } from './types/upload';

/** The HTTP contract. The server's routes and the app's client are both typed by it. */
export interface Endpoints {
  'GET /health': { reply: { status: 'ok' } };
  'GET /operator': { reply: Operator };
  'GET /skills': { reply: List<Skill> };
  'GET /logos/:id': { reply: ArrayBuffer };
  'GET /.well-known/apple-app-site-association': { reply: object };
  'GET /.well-known/assetlinks.json': { reply: object[] };
  'POST /places/geocode': { body: PlaceQuery; reply: FoundPlaces };
  'POST /places/nearest': { body: Point; reply: Place };
  'POST /mail/unsubscribe': { query: UnsubscribeLink; reply: void };

  'POST /auth/revoke': { body: RevokeInput; reply: void };
  'POST /auth/account-status': { body: AccountStatusInput; reply: { deleted: boolean } };
  'GET /jobs/:id/public': { reply: PublicJob };
  'GET /j/:id': { reply: ArrayBuffer };
  'GET /j/:id/preview.png': { reply: ArrayBuffer };
  'GET /j/:id/poster': { reply: ArrayBuffer };
  'GET /j/:id/report': { reply: ArrayBuffer };
  'POST /j/:id/report': { body: VisitorReport; reply: ArrayBuffer };
  'GET /c/:id': { query: PageQuery; reply: ArrayBuffer };
  'GET /c/:id/preview.png': { reply: ArrayBuffer };
  'GET /sitemap.xml': { query: SitemapQuery; reply: ArrayBuffer };
  'GET /robots.txt': { reply: ArrayBuffer };

  'POST /auth/code': { body: CodeRequest; reply: void };
  'POST /auth/verify': { body: CodeAnswer; reply: SignedIn };
  'POST /auth/passkey/options': { reply: PasskeyChallenge<PublicKeyCredentialRequestOptionsJSON> };
  'POST /auth/passkey/verify': { body: PasskeyAnswer; reply: SignedIn };
  'POST /auth/confirm': { body: Confirmation; reply: void };
  'POST /auth/refresh': { reply: { token: string } };
  'POST /auth/sign-out': { reply: void };
  'POST /auth/sign-out-everywhere': { body: SignOutEverywhere; reply: void };

  'GET /me': { reply: Account };
  'PATCH /me': { body: SettingsChange; reply: Account };
  'DELETE /me': { reply: void };
  'GET /me/export': { reply: ArrayBuffer };
  'GET /me/badges': { reply: Badges };
  'GET /me/unseen': { reply: List<UnseenEvent> };
  'GET /me/opportunities': { reply: Opportunities };
  'GET /me/wider-searches': { reply: WiderSearches };
  'GET /me/hidden-by-hours': { reply: { jobs: number } };
  'PUT /me/profile': { body: ProfileInput; reply: SeekerProfile };
  'PATCH /me/profile': { body: ProfileChange; reply: SeekerProfile };
  'PUT /me/company': { body: CompanyInput; reply: Company };
  'POST /me/company/branches': { body: BranchInput; reply: Company };
  'PUT /me/company/branches/:id': { body: BranchInput; reply: Company };
  'DELETE /me/company/branches/:id': { reply: Company };
  'PUT /me/company/logo': { body: ArrayBuffer; reply: Company };
  'DELETE /me/company/logo': { reply: Company };
  'POST /me/company/invitations': { body: InvitationInput; reply: SentInvitation };
  'GET /me/company/invitations': { reply: List<SentInvitation> };
  'DELETE /me/company/invitations/:id': { reply: void };
  'GET /me/invitations': { reply: List<Invitation> };
  'POST /invitations/:id/accept': { reply: Account };
  'DELETE /me/company/members/:id': { reply: void };
  'PUT /me/company/owner': { body: { userId: string }; reply: void };
  'GET /me/passkeys': { reply: List<Passkey> };
  'POST /me/passkeys/options': { reply: PasskeyChallenge<PublicKeyCredentialCreationOptionsJSON> };
  'POST /me/passkeys': { body: NewPasskey; reply: Passkey };
  'DELETE /me/passkeys/:id': { reply: void };
  'PUT /push-tokens': { body: PushTokenInput; reply: void };
  'DELETE /push-tokens': { reply: void };

  'GET /jobs/suggested': { reply: List<JobCard> };
  'GET /jobs/:id/detail': { reply: JobDetail };
  'GET /saved-jobs': { query: PageQuery; reply: Page<SavedJob> };
  'PUT /saved-jobs/:id': { reply: void };
  'DELETE /saved-jobs/:id': { reply: void };
  'POST /swipes': { body: SwipeInput; reply: Swipe };
  'POST /swipes/undo': { body: UndoSkipInput; reply: void };
  'GET /applications': { query: PageQuery; reply: Page<OwnApplication> };
  'POST /applications/seen': { reply: void };
  'POST /applications/:id/withdraw': { reply: Application };

  'GET /jobs': { query: JobsQuery; reply: Page<JobPosting> };
  'PATCH /jobs': { body: JobsChange; reply: List<JobPosting> };
  'POST /jobs': { body: JobInput; reply: JobPosting };
  'GET /jobs/:id': { reply: JobPosting };
  'PATCH /jobs/:id': { body: JobChange; reply: JobPosting };
  'DELETE /jobs/:id': { reply: JobPosting };
  'GET /uploads/jobs': { reply: List<ReferencedJob> };
  'POST /uploads/places': { body: UploadAddresses; reply: List<LocatedAddress> };
  'POST /uploads/jobs': { body: Upload; reply: { refused: RefusedJob[] } };
  'POST /uploads/close': { body: GoneJobs; reply: void };
  'GET /jobs/:id/applicants': { query: ApplicantsQuery; reply: Page<Applicant> };
  'GET /jobs/:id/applicants/totals': { reply: ApplicantTotals };
  'GET /applicants': { query: ApplicantsQuery; reply: Page<Applicant> };
  'GET /applicants/totals': { reply: ApplicantTotals };
  'POST /applicants/seen': { body: SeenApplicants; reply: void };
  'POST /applicants/decline': { body: DeclineManyInput; reply: List<Application> };
  'GET /me/company/members': { reply: List<Member> };
  'GET /jobs/:id/responsible': { reply: Colleague };
  'PUT /jobs/:id/responsible': { body: Colleague; reply: void };
  'POST /jobs/:id/filled': { reply: JobPosting };
  'GET /me/waiting-jobs': { reply: WaitingJobs };
  'POST /jobs/:id/applicants/seen': { body: SeenApplicants; reply: void };
  'POST /jobs/:id/applicants/decline': { body: DeclineManyInput; reply: List<Application> };
  'POST /applications/:id/accept': { reply: Application };
  'POST /applications/:id/decline': { body: DeclineInput; reply: Application };
  'GET /seekers/:id': { reply: VisibleSeeker & { userId: string } };

  'GET /conversations': { query: PageQuery; reply: Page<Conversation> };
  'GET /conversations/:id': { reply: Conversation };
  'POST /conversations/:id/end': { reply: Conversation };
  'POST /conversations/:id/outcome': { body: OutcomeInput; reply: Conversation };
  'POST /conversations/:id/hand-over': { body: Colleague; reply: void };
  'DELETE /conversations/:id': { reply: void };
  'GET /conversations/:id/messages': { query: MessagesQuery; reply: MessagePage };
  'GET /messages/:id/calendar': { reply: ArrayBuffer };

  'POST /reports': { body: ReportInput; reply: { id: string; createdAt: string } };
  'GET /blocks': { query: PageQuery; reply: Page<Block> };
  'POST /blocks': { body: Subject; reply: Block };
  'DELETE /blocks/:id': { reply: void };
}

export type Endpoint = keyof Endpoints;
export type ReplyOf<E extends Endpoint> = Endpoints[E]['reply'];
export type BodyOf<E extends Endpoint> = Endpoints[E] extends { body: infer Body } ? Body : undefined;
export type QueryOf<E extends Endpoint> = Endpoints[E] extends { query: infer Query } ? Query : undefined;

/** What a call carries: the path's `id`, the body and the query, each where the endpoint has one. */
export type InputOf<E extends Endpoint> = Omit<Endpoints[E], 'reply'> &
  (E extends `${string}:id${string}` ? { id: string } : unknown);

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function splitEndpoint(endpoint: Endpoint): { method: Method; path: string } {
  const space = endpoint.indexOf(' ');
  return { method: endpoint.slice(0, space).toLowerCase() as Method, path: endpoint.slice(space + 1) };
}
