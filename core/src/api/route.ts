import type { z } from 'zod';
import type { Access } from './access';

/** One entry of the route table. It types the server's handler and the app's client. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name` and declared in `params`. */
  path: string;
  summary: string;
  access: Access;
  /**
   * - `money`: needs `pinHash` in the body and an `Idempotency-Key` header; the response is stored.
   * - `pin`: needs `pinHash` in the body; the response is never stored.
   * - `upload`: the request is `multipart/form-data` with one part named `file`.
   * - `download`: the response is a file.
   *
   * `body` never lists `pinHash`: the server and the client add it for the first two kinds.
   */
  kind?: 'money' | 'pin' | 'upload' | 'download';
  /** A PIN reset blocks `money` routes for 24 hours. Set this on those that are not outgoing payments. */
  isAllowedAfterPinReset?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Absent only when `kind` is `download`. */
  response?: z.ZodType;
}

export type Routes = Record<string, Route>;

type InputPart = 'params' | 'query' | 'body';

export type UntypedRouteInput = Partial<Record<InputPart, object>>;

/** What a caller supplies for `R`: only the parts that `R` declares. */
export type RouteInput<R extends Route> = UntypedRouteInput & {
  [Part in keyof R as Extract<Part, InputPart>]: z.input<R[Part]>;
};

/** What a handler receives for `R`, after validation and normalization. */
export type ParsedRouteInput<R extends Route> = {
  [Part in InputPart & keyof R]: z.output<R[Part]>;
};

export type RouteResponse<R extends Route> = z.output<R['response']>;

/** Substitutes `params` into the `:name` segments of the route's path. */
export function buildRoutePath(route: Route, params: object = {}): string {
  const valuesByName = new Map<string, unknown>(Object.entries(params));
  return route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(valuesByName.get(name))),
  );
}
