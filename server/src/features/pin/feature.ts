import { pinRoutes } from '@bekal/core/pin/routes';
import { createRefusalBody, getRefusalStatus } from '@bekal/core/refusals/refusal';
import { implementRoute, type Feature } from '../../feature';
import { resolveMoneyRequest } from './money-request';
import { changePin, createPin, resetPin, sendPinResetCode } from './pin-management';

export const pinFeature: Feature = {
  routes: [
    implementRoute(pinRoutes.createPin, async ({ context, user, body }) => {
      await createPin(context, user.id, body.newPinHash);
      return {};
    }),

    implementRoute(pinRoutes.changePin, async ({ context, user, body }) => {
      await changePin(context, user.id, body.newPinHash);
      return {};
    }),

    implementRoute(pinRoutes.requestPinResetCode, ({ context, user, language, clientAddress }) =>
      sendPinResetCode(context, user.id, { language, clientAddress }),
    ),

    implementRoute(pinRoutes.resetPin, async ({ context, user, body }) => {
      await resetPin(context, user, body);
      return {};
    }),

    implementRoute(pinRoutes.resolveMoneyRequest, async ({ context, user, params, language }) => {
      const outcome = await resolveMoneyRequest(context, user.id, params.key);
      if ('response' in outcome) return { statusCode: 200, body: outcome.response };
      return {
        statusCode: getRefusalStatus(outcome.refusal),
        body: createRefusalBody(outcome.refusal, language),
      };
    }),
  ],
};
