import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { createPaymentLink } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';

/** Creates a business with one link, for 500,000 unless `values` says otherwise. */
export async function createOwnerWithLink(environment, { businessName, ...values } = {}) {
  const owner = await createUser(environment, { role: 'business', businessName });
  const customerEmail = `customer-${owner.email}`;
  const link = await createPaymentLink(environment, owner, { customerEmail, ...values });
  return {
    owner,
    link,
    sendLinkRequest: (route, id = link.id) => owner.sendRequest(route, { params: { id } }),
    getLink: () => owner.callRoute(paymentLinkRoutes.getPaymentLink, { params: { id: link.id } }),
    /** Returns `dueDate status` for each of the owner's links, oldest first. */
    async listSeries() {
      const { items } = await owner.callRoute(paymentLinkRoutes.listPaymentLinks);
      return items.map(({ dueDate, status }) => `${dueDate} ${status}`).reverse();
    },
    async listCustomerMail() {
      await environment.worker.drainJobs();
      return environment.inbox.messages.filter(({ to }) => to === customerEmail);
    },
  };
}
