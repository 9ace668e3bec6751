import { notificationRoutes } from '@bekal/core/notifications/routes';
import { hireEmployee } from '@bekal/dev/scenarios/employment';
import { createUser } from '@bekal/dev/scenarios/users';

/** Creates a new business with one active employee, whose salary is 6,000,000. */
export async function createEmployment(environment, employeeOptions = {}) {
  return hireEmployee(
    await createUser(environment, { role: 'business' }),
    await createUser(environment, { role: 'employee', name: 'Dewi Lestari', ...employeeOptions }),
  );
}

export async function getLatestNotification(user) {
  const { items } = await user.callRoute(notificationRoutes.listInbox, { query: {} });
  return items[0];
}
