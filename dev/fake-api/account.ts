import { accountRoutes } from '@bekal/core/accounts/routes';
import { operatorRoutes } from '@bekal/core/operator/routes';
import { getDisplayName } from '@bekal/core/users/display-name';
import { createPage, fakeRoute, type FakeRoute, type FakeState } from './fake-route';

export function createAccountRoutes(state: FakeState): FakeRoute[] {
  return [
    fakeRoute(accountRoutes.getAccount, () => ({
      id: state.profile.id,
      balance: state.balance,
      holderName: getDisplayName(state.profile),
      virtualAccountNo: '8808121000000016',
      bankName: 'Bank Contoh',
    })),
    fakeRoute(accountRoutes.listActivity, () => createPage([])),
    fakeRoute(operatorRoutes.getOperator, () => ({
      name: 'PT Bekal Contoh Nusantara',
      registrations: ['CONTOH-000'],
      complaintsEmail: 'pengaduan@bekal.test',
      complaintsPhone: '+62 21 0000 0000',
    })),
  ];
}
