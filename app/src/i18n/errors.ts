import { ApiError } from '@/services/api/problem';
import { i18n } from './i18n';

/** Returns the server's reason for a refusal, or a sentence that names the kind of failure. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('problems.unexpected');
  const { problem } = error;
  return problem.type === 'refusal' ? problem.refusal.message : i18n.t(`problems.${problem.type}`);
}
