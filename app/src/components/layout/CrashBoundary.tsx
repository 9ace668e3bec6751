import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { i18n } from '@/i18n/i18n';
import { Screen } from './Screen';

interface BoundaryState {
  hasCrashed: boolean;
}

/** Confines a rendering error to one screen and offers a retry. */
export class CrashBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title="Bekal">
        <EmptyState
          icon="construct"
          tone="bad"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
