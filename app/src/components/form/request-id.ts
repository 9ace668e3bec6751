import { REQUEST_ID_REUSE_CODES } from '@bekal/core/api/request-id';
import { v4 as generateUuid } from 'uuid';
import { findRefusal } from '@/services/api/problem';

/** Gives a form a new `requestId` if `error` says that an earlier submission used the current one. */
export function renewUsedRequestId(
  error: Error,
  setValue: (name: 'requestId', value: string) => void,
): void {
  const refusal = findRefusal(error);
  if (refusal && REQUEST_ID_REUSE_CODES.includes(refusal.code))
    setValue('requestId', generateUuid());
}
