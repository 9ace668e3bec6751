import { statementPasswordSchema, statementRoutes } from '@bekal/core/statements/routes';
import type { Statement } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { useSchemaForm } from '@/hooks/use-schema-form';

interface PasswordSheetProps {
  statement: Pick<Statement, 'id' | 'fileName'>;
  isOpen: boolean;
  onClose: () => void;
}

/** Reads a locked PDF again with its password. The form has no draft, so the password is never stored. */
export function PasswordSheet({ statement, isOpen, onClose }: PasswordSheetProps): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRefusal } = useFormat();
  const form = useSchemaForm(statementPasswordSchema, { defaultValues: { password: '' } });

  function closeSheet(): void {
    form.reset();
    onClose();
  }

  const reading = useApiAction(statementRoutes.readStatement, {
    onError: null,
    onSuccess({ problem }) {
      if (problem?.code === 'statement_password_incorrect')
        form.setError('password', { message: formatRefusal(problem) });
      else closeSheet();
    },
  });
  const submit = form.handleSubmit((body) => reading.run({ params: { id: statement.id }, body }));

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('password.title')}
      subtitle={statement.fileName}
      error={reading.error}
      confirmButton={{
        label: t('password.submit'),
        isLoading: reading.isPending,
        onPress: () => void submit(),
      }}
    >
      <FormTextField
        control={form.control}
        name="password"
        label={t('password.label')}
        hint={t('password.hint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
    </ConfirmSheet>
  );
}
