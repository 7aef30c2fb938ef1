/** What a handler of smtp-server answers with to refuse. */
export const smtpReply = (responseCode) => Object.assign(new Error('No'), { responseCode });
