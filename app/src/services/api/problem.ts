import type { RefusalBody } from '@bekal/core/refusals/refusal';
import { AxiosError, isAxiosError } from 'axios';

/** Only a refusal means that nothing happened. After the others, the server may have acted. */
export type ApiProblem =
  | { type: 'refusal'; refusal: RefusalBody }
  | { type: 'timeout' }
  | { type: 'network' }
  | { type: 'server' };

export class ApiError extends Error {
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem) {
    super(
      `API request failed: ${problem.type === 'refusal' ? problem.refusal.code : problem.type}`,
    );
    this.problem = problem;
  }
}

function readRefusalBody(data: unknown): RefusalBody | null {
  try {
    // A refused download arrives as bytes.
    const body: unknown =
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return typeof body === 'object' && body !== null && 'code' in body && 'message' in body
      ? (body as RefusalBody)
      : null;
  } catch {
    return null;
  }
}

/** The result keeps no reference to the request, whose body may hold the PIN hash. */
export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError({ type: isTimeout ? 'timeout' : 'network' });
  }
  const refusal = error.response.status < 500 ? readRefusalBody(error.response.data) : null;
  return new ApiError(refusal ? { type: 'refusal', refusal } : { type: 'server' });
}

export function findRefusal(error: unknown): RefusalBody | null {
  return error instanceof ApiError && error.problem.type === 'refusal'
    ? error.problem.refusal
    : null;
}
