import { bondRoutes } from '@bekal/core/bonds/routes';
import { implementRoute, type Feature } from '../../feature';
import { runInTransaction } from '../../platform/database/transaction';
import { couponPaymentSweep } from './coupon-payments';
import { bondLedgerChecks } from './ledger-checks';
import {
  getOffering,
  getReviewedOffering,
  listCurrentOfferings,
  listReviewedOfferings,
  loadOfferingDetail,
} from './offering-queries';
import { allotOffering, cancelOffering, offeringExpirySweep, publishOffering } from './offerings';
import { getOrderDetail, listOrders } from './order-queries';
import { placeOrder, withdrawOrder } from './orders';
import { getBondLiability, getBondOverview } from './position';
import { orderSettlementSweep } from './settlement';

export const bondsFeature: Feature = {
  ledgerChecks: bondLedgerChecks,
  sweeps: [offeringExpirySweep, orderSettlementSweep, couponPaymentSweep],
  routes: [
    implementRoute(bondRoutes.getBondOverview, ({ context, user }) =>
      getBondOverview(context, user.id),
    ),

    implementRoute(bondRoutes.listBondOfferings, ({ context, query }) =>
      listCurrentOfferings(context, query),
    ),

    implementRoute(bondRoutes.getBondOffering, async ({ context, user, params }) =>
      loadOfferingDetail(context, await getOffering(context, params.id), user.id),
    ),

    implementRoute(bondRoutes.placeBondOrder, ({ context, user, body }) =>
      placeOrder(context, user.id, body),
    ),

    implementRoute(bondRoutes.listBondOrders, ({ context, user, query }) =>
      listOrders(context, user.id, query),
    ),

    implementRoute(bondRoutes.getBondOrder, ({ context, user, params }) =>
      getOrderDetail(context, user.id, params.id),
    ),

    implementRoute(bondRoutes.cancelBondOrder, ({ context, user, params }) =>
      withdrawOrder(context, user.id, params.id),
    ),

    implementRoute(bondRoutes.getBondLiability, ({ context }) => getBondLiability(context)),

    implementRoute(bondRoutes.listReviewedBondOfferings, ({ context, query }) =>
      listReviewedOfferings(context, query),
    ),

    implementRoute(bondRoutes.getReviewedBondOffering, ({ context, params }) =>
      getReviewedOffering(context, params.id),
    ),

    implementRoute(bondRoutes.publishBondOffering, ({ context, user, body }) =>
      runInTransaction(context, (transaction) => publishOffering(transaction, user.id, body)),
    ),

    implementRoute(bondRoutes.allotBondOffering, ({ context, user, params }) =>
      allotOffering(context, { offeringId: params.id, reviewerId: user.id }),
    ),

    implementRoute(bondRoutes.cancelBondOffering, ({ context, user, params, body }) =>
      runInTransaction(context, (transaction) =>
        cancelOffering(transaction, { offeringId: params.id, reviewerId: user.id }, body.reason),
      ),
    ),
  ],
};
