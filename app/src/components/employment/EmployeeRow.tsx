import type { Employee } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useTextFit } from '@/components/ui/use-text-fit';
import { EMPLOYMENT_TONES } from './appearance';

/** A narrow screen has no room for the avatar beside an email address and a pill. */
export function EmployeeRow({
  employee: { name, email, status },
  ...rowProps
}: { employee: Employee } & Pick<ListRowProps, 'subtitle' | 'onPress'>): ReactNode {
  const { t } = useTranslation('employment');
  const { isNarrow } = useTextFit();
  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && <Avatar name={name ?? email} />}
      title={name ?? email}
      trailing={<Pill label={t(`statuses.${status}`)} tone={EMPLOYMENT_TONES[status]} />}
    />
  );
}
