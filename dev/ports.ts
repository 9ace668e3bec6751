import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/**
 * Returns a port that a server can bind once it has started. It lies below the range from which the
 * system assigns ports, so no other connection or stand-in is given it in the meantime.
 */
export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: randomInt(11_000, 32_000) });
}
