/** The owner or a member, as their colleagues see them. */
export interface Member {
  userId: string;
  email: string;
  isOwner: boolean;
}
