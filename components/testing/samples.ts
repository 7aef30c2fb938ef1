import { NOW, pageOf } from './render-app';

export const card = (title) => ({
  id: title,
  title,
  area: 'logistics',
  jobType: 'permanent',
  requiredSkills: ['forklift', 'stocktaking'],
  niceSkills: [],
  matchedSkills: ['forklift'],
  missingSkills: ['stocktaking'],
  payText: '16 € an hour',
  hoursText: null,
  workloads: [],
  times: [],
  placeLabel: 'Taucha',
  createdAt: NOW,
  companyId: 'company',
  companyName: 'Auenlager GmbH',
  logoUrl: null,
  replySpeed: 'day',
  score: 61,
  distanceKm: 10,
});

export const detail = ({ id }) => ({
  ...card(id),
  description: 'You load lorries with the team.',
  companyDescription: '',
  open: true,
  scoreParts: {
    required: { points: 35, outOf: 70 },
    nice: { points: 20, outOf: 20 },
    distance: { points: 6, outOf: 10 },
  },
  location: { lat: 51.38, lng: 12.49 },
  nearbyTowns: [],
  application: null,
  otherJobs: [],
});

export const application = {
  id: 'application',
  jobId: 'Packer',
  jobTitle: 'Packer',
  companyId: 'company',
  companyName: 'Auenlager GmbH',
  logoUrl: null,
  status: 'pending',
  conversationId: null,
  createdAt: NOW,
  jobViewable: true,
};

export const JOB = {
  id: 'job',
  title: 'Warehouse worker',
  description: 'You pick orders and load lorries.',
  area: 'logistics',
  jobType: 'permanent',
  requiredSkills: ['forklift', 'order-picking'],
  niceSkills: [],
  payText: null,
  hoursText: null,
  workloads: [],
  times: [],
  address: null,
  placeLabel: 'Leipzig',
  status: 'open',
  takenDown: false,
  waitingApplicants: 2,
  newApplicants: 1,
};

export const APPLICANT = {
  id: 'application',
  jobId: 'job',
  status: 'pending',
  firstName: 'Mira',
  skills: ['forklift'],
  jobType: 'both',
  distanceKm: 4,
  seenAt: null,
  createdAt: NOW,
};

export const CHAT = '0b5e6f1c-7a52-4d0e-9c1b-2f3a4b5c6d7e';

export const greeting = {
  id: 'm1',
  conversationId: CHAT,
  seq: 1,
  senderId: 'them',
  clientId: 'c1',
  body: 'Can you start in May?',
  interview: null,
  erased: false,
  sentAt: NOW,
  readAt: null,
};

export const conversation = {
  id: CHAT,
  active: true,
  lastMessageAt: NOW,
  jobId: 'job',
  jobTitle: 'Packer',
  counterpart: { userId: 'them', name: 'Robin', logoUrl: null, deleted: false },
  lastMessage: greeting,
  unreadCount: 1,
  readUpTo: 0,
  counterpartReadUpTo: 0,
};

/** Something to show for each screen. */
export const everyReply = {
  'GET /operator': { name: 'Betrieb GmbH', address: 'Weg 1', email: 'post@example.org' },
  'GET /me/passkeys': { items: [{ id: 'passkey', name: 'Pixel 9', createdAt: NOW, lastUsedAt: null }] },
  'GET /blocks': pageOf({ id: 'block', name: 'Robin', createdAt: NOW }),
  'GET /jobs/suggested': { items: [card('Loader')] },
  'GET /jobs/:id/detail': detail,
  'GET /jobs/:id/public': detail,
  'GET /applications': pageOf(application),
  'GET /jobs': pageOf(JOB),
  'GET /jobs/:id': JOB,
  'GET /jobs/:id/applicants': ({ query }) => (query.status === 'pending' ? pageOf(APPLICANT) : pageOf()),
  'GET /me/waiting-jobs': { items: [JOB], newApplicants: 1 },
  'GET /conversations': pageOf(conversation),
  'GET /conversations/:id': conversation,
  'GET /conversations/:id/messages': { items: [greeting], hasMore: false },
};
