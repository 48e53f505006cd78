import type { Series } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { StatusBadge } from './status-badge';

/** The status, what it means, and the reviewer's note for as long as it needs an answer. */
export function SeriesStanding({ series: { status, reviewNote } }: { series: Series }) {
  return (
    <View style={styles.card}>
      <StatusBadge status={status} />
      <AppText variant="caption" tone="secondary">
        {t(`studio.series.about.${status}`)}
      </AppText>
      {reviewNote ? (
        <View>
          <AppText variant="captionStrong" tone="danger">
            {t('studio.series.reviewNote')}
          </AppText>
          <AppText selectable>{reviewNote}</AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
});
