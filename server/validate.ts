import { ValidationError, type ValidateOptions } from 'yup';
import { SIGN_IN_CODE } from '@/domain/limits';
import { type FieldProblem, type ProblemKind, readProblem } from '@/domain/schemas/problems';
import { Refusal } from './errors';

export interface Validator<T> {
  validateSync: (value: unknown, options: ValidateOptions) => T;
}

const PROBLEMS: Record<ProblemKind, string> = {
  required: 'This is required',
  invalid: 'This has the wrong type or value',
  unknown_field: 'There is no such field',
  bad_characters: 'This holds control characters or broken Unicode',
  email: 'This is no e-mail address',
  code: `A code has ${SIGN_IN_CODE.digits} digits`,
  phone_number: 'Published text may not hold a phone number',
  unknown_skill: 'A skill is not in the catalogue',
  no_skill: 'Add at least one skill',
  no_required_skill: 'Add at least one required skill',
  no_area: 'Choose at least one area',
  skills_overlap: 'A skill cannot be both required and nice to have',
  place_not_found: 'No place fits this',
  place_ambiguous: 'Several places fit this',
  place_mismatch: 'The postcode and the town disagree',
  taken: 'This is already in use',
  time_passed: 'This time has passed',
  too_short: 'Use at least # characters',
  too_long: 'Use at most # characters',
  too_many: 'Use at most # entries',
  too_small: 'This must be at least #',
  too_big: 'This must be at most #',
};

export function invalidInput(fields: Record<string, FieldProblem>): Refusal {
  const sentences = Object.entries(fields).map(([field, problem]) => {
    const { kind, limit } = readProblem(problem);
    return `${field}: ${PROBLEMS[kind].replace('#', String(limit))}.`;
  });
  return new Refusal('invalid_input', { message: sentences.join(' '), fields });
}

export function validate<T>(schema: Validator<T>, input: unknown): T {
  try {
    return schema.validateSync(input, { abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // Reversed, so that a field's first problem is the one that stays.
    const problems = error.inner.map(({ path, message }) => [path || 'body', message]).reverse();
    throw invalidInput(Object.fromEntries(problems));
  }
}
