import { LANGUAGES } from '@bekal/core/i18n/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Section } from '@/components/ui/Section';
import { Field } from '@/components/ui/TextField';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { updatePreferences, usePreferences } from '@/store/preferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  return (
    <Section title={t('groups.preferences')}>
      <Card>
        <Field label={t('language')}>
          <Chips
            label={t('language')}
            layout="fill"
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </Field>
        <Field label={t('appearance.title')}>
          <Chips
            label={t('appearance.title')}
            layout="fill"
            options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
            value={preferences.appearance}
            onChange={(appearance) => updatePreferences({ appearance })}
          />
        </Field>
      </Card>
    </Section>
  );
}
