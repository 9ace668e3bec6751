import type { Employee } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { EMPLOYMENT_TONES } from './appearance';

export function EmployeeRow({
  employee: { name, email, status },
  ...rowProps
}: { employee: Employee } & Pick<ListRowProps, 'subtitle' | 'onPress'>): ReactNode {
  const { t } = useTranslation('employment');
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={name ?? email} />}
      title={name ?? email}
      trailing={<Pill label={t(`statuses.${status}`)} tone={EMPLOYMENT_TONES[status]} />}
    />
  );
}
