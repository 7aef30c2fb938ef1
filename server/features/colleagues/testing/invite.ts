export const invite = (owner, { email }) => owner.ok('POST /me/company/invitations', { email });
