import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

/**
 * Creates a hook that sets helmet's headers, with `directives` added to its content security policy.
 * A route's own hook replaces the policy. (@fastify/helmet would rebuild it on every request.)
 */
export function createSecurityHeaderHook(
  directives: Record<string, string[]>,
): onRequestHookHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: { directives: { ...directives, upgradeInsecureRequests: null } },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
