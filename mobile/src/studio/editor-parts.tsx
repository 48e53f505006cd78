import type { FetchStatus } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { PageFrame } from '@/components/page-frame';
import { GoneNotice, QueryFallback, type QueryStatus } from '@/components/query-states';
import { sizes, space } from '@/theme';

interface MissingProps {
  title: string;
  query: QueryStatus & { fetchStatus: FetchStatus };
}

/** An editor's page while what it edits is loading, out of reach or gone. */
export function EditorFallback({ title, query }: MissingProps) {
  const settled = query.fetchStatus === 'idle' && !query.error;
  return (
    <PageFrame title={title}>
      {settled ? <GoneNotice /> : <QueryFallback query={query} />}
    </PageFrame>
  );
}

/** Fields and buttons above or below a list's rows. */
export const FieldGroup = ({ children }: PropsWithChildren) => (
  <View style={styles.group}>{children}</View>
);

export const SectionTitle = ({ children }: PropsWithChildren) => (
  <AppText role="heading" variant="section">
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  group: { gap: space.lg, paddingVertical: space.md, paddingHorizontal: sizes.gutter },
});
