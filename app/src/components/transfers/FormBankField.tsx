import { getBank, searchBanks } from '@bekal/core/transfers/banks';
import type { BankAccount } from '@bekal/core/transfers/inputs';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Disc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { PickerField, SearchField } from '@/components/ui/TextField';

function BankList({ onSelect }: { onSelect: (bankCode: string) => void }): ReactNode {
  const { t } = useTranslation('transfers');
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField label={t('banks.search')} value={search} onChangeText={setSearch} />
      <FlatList
        style={styles.list}
        data={searchBanks(search)}
        keyExtractor={(bank) => bank.code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: bank }) => (
          <ListRow
            leading={<Disc tone="info" shape="square" size={44} text={bank.code} />}
            title={bank.name}
            subtitle={bank.aliases.join(' · ')}
            onPress={() => onSelect(bank.code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('noMatch.title')} message={t('banks.noMatch')} />
        }
      />
    </>
  );
}

export function FormBankField({ control }: { control: Control<BankAccount> }): ReactNode {
  const { t } = useTranslation('transfers');
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'bankCode' });

  function selectBank(bankCode: string): void {
    setIsOpen(false);
    onChange(bankCode);
    onBlur();
  }

  return (
    <>
      <PickerField
        label={t('fields.bank')}
        placeholder={t('banks.title')}
        valueText={value ? getBank(value).name : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('banks.title')}
        isScrollable={false}
      >
        <BankList onSelect={selectBank} />
      </Sheet>
    </>
  );
}

// A fixed basis keeps the search field in place as the results change.
const styles = StyleSheet.create({ list: { flexBasis: 460, flexShrink: 1 } });
