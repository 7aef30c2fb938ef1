// Every column of the schema counts as personal, unless it or its whole table stands here under a reason.

const of = (table, columns) => columns.split(' ').map((column) => `${table}.${column}`);

export const NOT_EXPORTED = {
  'part of the catalogue': ['skill_codes', 'skill_closures'],
  'serves the sign-in alone': [
    'sign_in_codes',
    'passkey_challenges',
    ...of('passkeys', 'credential_id public_key counter'),
  ],
  'never about a live account': ['deleted_addresses', 'users.deleted_at'],
  'gone within a day': ['rate_limits', 'socket_io_attachments'],
  'follows from what is exported': [
    'seeker_profiles.skill_codes',
    ...of('conversations', 'last_seq interview_prompt_at'),
    ...of('jobs', 'required_codes nice_codes suspended'),
  ],
  'exported through an expression': of('applications', 'kept_job_title kept_company_name kept_logo_url'),
  'about somebody else': ['reports.evidence', 'moderation_actions.operator'],
  'a random mark against repeats': ['reports.client_id'],
};

export const NOT_ERASED = {
  'part of the catalogue': ['skill_codes', 'skill_closures'],
  'left to the purge': [
    'deleted_addresses',
    ...of('reports', 'reason note evidence outcome created_at resolved_at'),
  ],
  "the operator's record": of('moderation_actions', 'kind operator created_at'),
  "the other side's record": [
    ...of(
      'applications',
      'score decline_reason seen_at reminded_at created_at kept_job_title kept_first_name',
    ),
    ...of('conversations', 'last_seq last_message_at interview_cancelled hired'),
    ...of('conversations', 'seeker_read_up_to seeker_removed employer_read_up_to employer_removed'),
    ...of('messages', 'seq event sent_at read_at'),
  ],
  'says nothing of a person or a company': [
    'users.role',
    ...of('jobs', 'area job_type required_skills nice_skills required_codes nice_codes'),
    ...of('jobs', 'was_published suspended taken_down created_at deleted_at'),
  ],
};
