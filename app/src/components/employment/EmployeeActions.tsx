import { employmentRoutes } from '@bekal/core/employment/routes';
import type { Employee } from '@bekal/core/employment/schemas';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { CancellationSheet } from '@/components/loans/CancellationSheet';
import { RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { SheetProps } from '@/components/ui/Sheet';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { showConfirmation } from '@/services/toast';
import { useSalaryHint } from './use-salary-hint';

interface EmployeeProps {
  employee: Employee;
}

function SalarySheet({
  employee: { id, monthlySalary },
  ...sheetProps
}: EmployeeProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation('employment');
  const { control, handleSubmit } = useSchemaForm(employmentRoutes.changeSalary.body, {
    defaultValues: { monthlySalary },
  });
  const hint = useSalaryHint(useWatch({ control, name: 'monthlySalary' }));
  const change = useApiAction(employmentRoutes.changeSalary, {
    onError: null,
    onSuccess() {
      sheetProps.onClose();
      showConfirmation(t('salary.saved'));
    },
  });
  const submit = handleSubmit((body) => change.run({ params: { id }, body }));
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('salary.title')}
      subtitle={t('salary.message')}
      error={change.error}
      confirmButton={{
        label: t('salary.confirm'),
        isLoading: change.isPending,
        onPress: () => void submit(),
      }}
    >
      <FormAmountField
        control={control}
        name="monthlySalary"
        label={t('monthlySalary')}
        hint={hint}
      />
    </ConfirmSheet>
  );
}

/** What the employer can do with an open invitation or an active employment. */
export function EmployeeActions({ employee }: EmployeeProps): ReactNode {
  const { t } = useTranslation('employment');
  const [openSheet, setOpenSheet] = useState<'salary' | 'end' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, status } = employee;
  if (status === 'ended') return null;
  return (
    <>
      <RowCard>
        <ListRow
          icon="create"
          tone="info"
          title={t('salary.title')}
          onPress={() => setOpenSheet('salary')}
        />
        <ListRow
          icon="person-remove"
          tone="bad"
          title={t(`end.${status}.open`)}
          onPress={() => setOpenSheet('end')}
        />
      </RowCard>
      <SalarySheet employee={employee} isOpen={openSheet === 'salary'} onClose={closeSheet} />
      <CancellationSheet
        route={employmentRoutes.endEmployment}
        id={id}
        title={t(`end.${status}.title`)}
        subtitle={t(`end.${status}.message`)}
        confirmLabel={t(`end.${status}.confirm`)}
        isOpen={openSheet === 'end'}
        onClose={closeSheet}
      />
    </>
  );
}
