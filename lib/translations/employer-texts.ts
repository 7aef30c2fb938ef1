/** The namespaces that only employers meet. No language pack holds them. */
export const EMPLOYER_TEXTS = [
  'company',
  'jobEditor',
  'applicants',
  'myJobs',
  'upload',
  'colleagues',
  'employerMail',
];
