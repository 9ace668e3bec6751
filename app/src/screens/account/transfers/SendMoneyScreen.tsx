import { transferRoutes } from '@bekal/core/transfers/routes';
import type { Payee } from '@bekal/core/transfers/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { PayeeOptionsSheet } from '@/components/transfers/PayeeOptionsSheet';
import { PayeeRow } from '@/components/transfers/PayeeRow';
import { SendSteps } from '@/components/transfers/SendSteps';
import { saveTermsDraft, useTransferDraft } from '@/components/transfers/transfer-draft';
import { Button, IconButton } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SearchField } from '@/components/ui/TextField';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { useIsOnline } from '@/store/connection';

function DraftSection(): ReactNode {
  const { t } = useTranslation('transfers');
  const { formatRupiah } = useFormat();
  const draft = useTransferDraft();
  if (!draft) return null;
  const { payee, terms } = draft;
  return (
    <Section
      title={t('draft.title')}
      action={{ label: t('draft.discard'), onPress: () => saveTermsDraft(payee.id, undefined) }}
    >
      <RowCard>
        <ListRow
          icon="create"
          tone="info"
          title={payee.accountName}
          subtitle={
            typeof terms.amount === 'number' ? formatRupiah(terms.amount) : t('draft.noAmount')
          }
          onPress={() => openScreen('SendToPayee', { id: payee.id, mode: 'full' })}
        />
      </RowCard>
    </Section>
  );
}

export function SendMoneyScreen({ params }: ScreenProps<'SendMoney'>): ReactNode {
  const { t } = useTranslation('transfers');
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [options, setOptions] = useState<{ payee: Payee; isOpen: boolean }>();
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    transferRoutes.listPayees,
    { query: { search } },
    { savesOffline: !search },
  );

  const listHeader = (
    <>
      <SendSteps current="payee" />
      <DraftSection />
      {(query.items.length > 0 || searchText !== '' || search !== '') && (
        <Section title={t('payees.title')}>
          <SearchField label={t('payees.search')} value={searchText} onChangeText={setSearchText} />
        </Section>
      )}
    </>
  );
  return (
    <>
      <ListScreen
        title={t('send.title')}
        headerAction={
          <IconButton
            label={t('history.title')}
            icon="receipt-outline"
            onPress={() => openScreen('Transfers')}
          />
        }
        query={query}
        variant="rows"
        listHeader={listHeader}
        renderItem={(payee) => (
          <PayeeRow
            payee={payee}
            onSelect={
              isOnline
                ? (): void => openScreen('SendToPayee', { ...params, id: payee.id })
                : undefined
            }
            onShowOptions={() => setOptions({ payee, isOpen: true })}
          />
        )}
        emptyState={
          search
            ? { icon: 'search', title: t('noMatch.title'), message: t('payees.noMatch') }
            : {
                icon: 'paper-plane',
                tone: 'good',
                title: t('payees.empty.title'),
                message: t('payees.empty.message'),
              }
        }
        footer={
          <Button
            label={t('send.toNewAccount')}
            icon="add"
            needsConnection
            onPress={() => openScreen('NewPayee', params)}
          />
        }
      />
      {options && (
        <PayeeOptionsSheet
          key={options.payee.id}
          {...options}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
    </>
  );
}
