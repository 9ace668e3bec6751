import { ACCESS } from '@bekal/core/api/access';
import { EmployeeInviteScreen } from '@/screens/business/employees/EmployeeInviteScreen';
import { EmployeeListScreen } from '@/screens/business/employees/EmployeeListScreen';
import { EmployeeScreen } from '@/screens/business/employees/EmployeeScreen';
import { PayrollScreen } from '@/screens/business/employees/PayrollScreen';
import { WaitingRequestsScreen } from '@/screens/business/employees/WaitingRequestsScreen';
import { AdvanceListScreen } from '@/screens/employee/AdvanceListScreen';
import { AdvanceRequestScreen } from '@/screens/employee/AdvanceRequestScreen';
import { AdvanceScreen } from '@/screens/employee/AdvanceScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Employees: undefined;
    Employee: { id: string };
    EmployeeInvite: undefined;
    WaitingRequests: undefined;
    Payroll: undefined;
    Advances: undefined;
    Advance: { id: string };
    AdvanceRequest: undefined;
  }
}

const employer = { access: ACCESS.verifiedBusiness };
/** A customer of any role can be an employee. */
const employee = { access: ACCESS.verifiedCustomer };

export const employmentScreens = {
  Employees: { ...employer, component: EmployeeListScreen, path: 'employees' },
  Employee: { ...employer, component: EmployeeScreen, path: 'employees/:id' },
  EmployeeInvite: { ...employer, component: EmployeeInviteScreen, path: 'invite-employee' },
  WaitingRequests: { ...employer, component: WaitingRequestsScreen, path: 'advance-requests' },
  Payroll: { ...employer, component: PayrollScreen, path: 'payroll' },
  Advances: { ...employee, component: AdvanceListScreen, path: 'advances' },
  Advance: { ...employee, component: AdvanceScreen, path: 'advances/:id' },
  AdvanceRequest: { ...employee, component: AdvanceRequestScreen, path: 'request-advance' },
} satisfies Partial<ScreenDefinitions>;
