type PlainProblem =
  | 'required'
  | 'invalid'
  | 'unknown_field'
  | 'bad_characters'
  | 'email'
  | 'code'
  | 'phone_number'
  | 'unknown_skill'
  | 'no_skill'
  | 'no_required_skill'
  | 'no_area'
  | 'skills_overlap'
  | 'place_not_found'
  | 'place_ambiguous'
  | 'place_mismatch'
  | 'taken'
  | 'time_passed';

type LimitProblem = 'too_short' | 'too_long' | 'too_many' | 'too_small' | 'too_big';

export type ProblemKind = PlainProblem | LimitProblem;

/** A schema's error message is one of these codes, so that the app can word it in the user's language. */
export type FieldProblem = PlainProblem | `${LimitProblem}:${number}`;

export function problem(code: FieldProblem): string {
  return code;
}

export function readProblem(code: FieldProblem): { kind: ProblemKind; limit: number } {
  const [kind, limit] = code.split(':');
  return { kind: kind as ProblemKind, limit: Number(limit ?? 0) };
}
