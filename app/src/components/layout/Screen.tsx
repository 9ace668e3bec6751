import type { Key, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Reveal } from '@/components/ui/Reveal';
import { SPACING } from '@/constants/theme';
import type { ApiQuery } from '@/hooks/use-api-query';
import { QueryFallback } from './QueryFallback';
import { ScreenFrame, useContentStyle, type FrameProps } from './ScreenFrame';
import { useRefreshControl } from './use-refresh-control';

interface ScrollingScreenProps extends FrameProps {
  /** Adds pull to refresh and the data's age. Until it has data, its state replaces `children`. */
  query?: ApiQuery<unknown>;
  /** A change of this value, such as a form's step, scrolls to the top and fades the content in. */
  contentKey?: Key;
  children?: ReactNode;
}

/** A scrolling screen. Use `ListScreen` for a list that pages. */
export function Screen({ contentKey, children, ...frameProps }: ScrollingScreenProps): ReactNode {
  const { query, footer } = frameProps;
  const contentStyle = useContentStyle(Boolean(footer));
  const refreshControl = useRefreshControl();
  return (
    <ScreenFrame {...frameProps}>
      <FormScrollView
        key={contentKey}
        tabIndex={0}
        contentContainerStyle={contentStyle}
        refreshControl={query && refreshControl}
      >
        {query && query.data === undefined ? (
          <QueryFallback query={query} />
        ) : (
          <Reveal style={styles.content}>{children}</Reveal>
        )}
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.card } });
