import { expect, test } from 'vitest';
import { jobChangeSchema, jobSchema } from './job';
import { profileChangeSchema, profileSchema } from './profile';

// What the first apps send. A newer field that is required would refuse them, and one with a default be overwritten.
const PROFILE = {
  firstName: 'Mira',
  skills: ['packing'],
  areas: ['logistics'],
  jobType: 'both',
  lat: 51,
  lng: 12,
  placeLabel: 'Zeitz',
};
const JOB = {
  title: 'Packer',
  description: 'You pack parcels with the team.',
  area: 'logistics',
  jobType: 'flexible',
  requiredSkills: ['packing'],
};

test('a body without the newer fields is taken, and sets none of them', () => {
  expect(profileSchema.validateSync(PROFILE)).toEqual(PROFILE);
  expect(jobSchema.validateSync(JOB)).toEqual({ ...JOB, niceSkills: [], status: 'open' });
  expect(profileChangeSchema.validateSync({})).toEqual({});
  expect(jobChangeSchema.validateSync({})).toEqual({});
});
