import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { i18n } from '@/i18n/i18n';

export function buildNoMatchState(clearSearch: () => void): EmptyStateProps {
  return {
    icon: 'search',
    title: i18n.t('review:noMatch.title'),
    message: i18n.t('review:noMatch.message'),
    action: { label: i18n.t('review:noMatch.action'), variant: 'outline', onPress: clearSearch },
  };
}
