export interface Range {
  min: number;
  max: number;
}

/** Texts count Unicode code points, lists count entries. */
export const LIMITS = {
  email: { min: 1, max: 254 },
  clientId: { min: 1, max: 100 },
  firstName: { min: 1, max: 40 },
  seekerSkills: { min: 1, max: 30 },
  radiusKm: { min: 5, max: 100 },
  placeLabel: { min: 1, max: 120 },
  address: { min: 1, max: 200 },
  companyName: { min: 2, max: 80 },
  companyDescription: { min: 0, max: 1000 },
  jobTitle: { min: 3, max: 80 },
  requiredSkills: { min: 1, max: 15 },
  niceSkills: { min: 0, max: 15 },
  jobDescription: { min: 20, max: 3000 },
  payText: { min: 0, max: 60 },
  hoursText: { min: 0, max: 60 },
  messageBody: { min: 1, max: 2000 },
  interviewTimes: { min: 1, max: 3 },
  reportNote: { min: 0, max: 1000 },
  applicationsAtOnce: { min: 1, max: 200 },
  passkeyName: { min: 1, max: 60 },
  pushToken: { min: 1, max: 200 },
} as const satisfies Record<string, Range>;

export const LOGO_LIMITS = { bytes: 5 * 1024 * 1024, pixels: 25_000_000 } as const;
/** A logo is stored at most this many pixels wide and high. */
export const LOGO_SIDE = 384;

/** How long an interview stands in a calendar. */
export const INTERVIEW_MINUTES = 60;

export const SIGN_IN_CODE = { digits: 6, validMinutes: 10, resendSeconds: 60 } as const;

export const RETENTION_DAYS = { session: 180, skip: 30, deletedAddress: 30, reportEvidence: 30 } as const;

export const PAGE_SIZE = 50;
export const DECK_SIZE = 50;
