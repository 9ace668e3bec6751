import { LISTING_SORTS, type ListingQuery } from '@bekal/core/funding/routes';
import { LOAN_PRODUCTS } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips, type ChoiceOption } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Field } from '@/components/ui/TextField';

export type ListingFilter = Pick<ListingQuery, 'lowestGrade' | 'maxTenor' | 'product' | 'sort'>;
type Conditions = Omit<ListingFilter, 'sort'>;

interface FilterProps {
  filter: ListingFilter;
  onChange: (filter: ListingFilter) => void;
}

const CONDITION_NAMES = ['lowestGrade', 'maxTenor', 'product'] as const;
const LOWEST_GRADE_OPTIONS = ['B', 'C', 'D'] as const;
const MAX_TENOR_OPTIONS = [3, 6, 12];

export function countConditions(filter: ListingFilter): number {
  return CONDITION_NAMES.filter((name) => filter[name] !== undefined).length;
}

/** Single conditions in one tap. Any other combination from the sheet gets a chip of its own. */
export function QuickFilters({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation(['funding', 'loans', 'common']);
  const options: ChoiceOption<Conditions>[] = [
    { label: t('common:all'), value: {} },
    { label: t('filters.gradeRange', { grade: 'B' }), value: { lowestGrade: 'B' } },
    { label: t('filters.tenorLimit', { tenor: 3 }), value: { maxTenor: 3 } },
    ...LOAN_PRODUCTS.map((product) => ({
      label: t(`loans:shortProducts.${product}`),
      value: { product },
    })),
  ];
  const selectedOption = options.find(({ value }) =>
    CONDITION_NAMES.every((name) => value[name] === filter[name]),
  );
  const customOption = {
    label: t('filters.count', { count: countConditions(filter) }),
    value: filter,
  };
  return (
    <Chips
      label={t('common:filter')}
      options={selectedOption ? options : [customOption, ...options]}
      value={selectedOption?.value ?? filter}
      onChange={(conditions) => onChange({ ...conditions, sort: filter.sort })}
    />
  );
}

interface FilterSheetProps extends FilterProps {
  isOpen: boolean;
  onClose: () => void;
  /** Undefined while it is loading. */
  matchCount: number | undefined;
}

export function ListingFilterSheet({
  filter,
  onChange,
  matchCount,
  ...sheetProps
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['funding', 'loans', 'common']);
  const anyOption = { label: t('common:all'), value: undefined };

  function renderField<Name extends keyof ListingFilter>(
    name: Name,
    label: string,
    options: ChoiceOption<ListingFilter[Name]>[],
  ): ReactNode {
    return (
      <Field label={label}>
        <Chips
          label={label}
          layout="fill"
          options={options}
          value={filter[name]}
          onChange={(value) => onChange({ ...filter, [name]: value })}
        />
      </Field>
    );
  }

  return (
    <Sheet {...sheetProps} title={t('filters.title')}>
      {renderField(
        'sort',
        t('filters.sort'),
        LISTING_SORTS.map((sort) => ({ label: t(`filters.sorts.${sort}`), value: sort })),
      )}
      {renderField('lowestGrade', t('filters.grade'), [
        anyOption,
        ...LOWEST_GRADE_OPTIONS.map((grade) => ({ label: `A–${grade}`, value: grade })),
      ])}
      {renderField('maxTenor', t('filters.tenor'), [
        anyOption,
        ...MAX_TENOR_OPTIONS.map((count) => ({
          label: t('common:months', { count }),
          value: count,
        })),
      ])}
      {renderField('product', t('loans:product'), [
        anyOption,
        ...LOAN_PRODUCTS.map((value) => ({ label: t(`loans:shortProducts.${value}`), value })),
      ])}
      <Button
        label={matchCount ? t('filters.show', { count: matchCount }) : t('common:done')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
