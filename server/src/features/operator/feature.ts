import { operatorRoutes } from '@bekal/core/operator/routes';
import { sql } from 'kysely';
import { implementRoute, type Feature } from '../../feature';

export const operatorFeature: Feature = {
  routes: [
    implementRoute(operatorRoutes.getHealth, async ({ context }) => {
      await sql`SELECT 1`.execute(context.db);
      return { status: 'ok' as const };
    }),
    implementRoute(operatorRoutes.getOperator, ({ context }) => context.settings.operator),
  ],
};
