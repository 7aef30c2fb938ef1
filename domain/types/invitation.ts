export const INVITATION_DAYS = 7;

/** As the owner sees it. */
export interface SentInvitation {
  id: string;
  email: string;
  expiresAt: string;
}

/** As the invited person sees it. */
export interface Invitation {
  id: string;
  companyName: string;
  placeLabel: string;
  logoUrl: string | null;
  expiresAt: string;
}
