/** What replies have gained since version 1.0, under a field that only that kind of record has. */
const ADDED_FIELDS = {
  requiredSkills: { workloads: [], times: [] },
  waitingApplicants: { isPublic: false },
  paused: { workloads: [], times: [] },
  ownerUserId: { branches: [] },
};

/** A reviver for `JSON.parse`, for the jobs, profiles and companies that an older version has stored. */
export function withAddedFields(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  return Object.entries(ADDED_FIELDS).reduce<object>(
    (record, [marker, defaults]) => (marker in record ? { ...defaults, ...record } : record),
    value,
  );
}
