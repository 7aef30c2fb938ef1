import { useTranslation } from 'react-i18next';
import { type FieldProblem, readProblem } from '@/domain/schemas/problems';
import { problems } from './screens/problems';

/** Words a field's error message, which is a `FieldProblem` code. No code gives no text. */
export function useProblemText(): (code: string | undefined) => string | undefined {
  const { t } = useTranslation('problems');

  return (code) => {
    if (code === undefined) return undefined;
    const { kind, limit } = readProblem(code as FieldProblem);
    return Object.hasOwn(problems.en, kind) ? t(kind, { limit }) : t('invalid');
  };
}
