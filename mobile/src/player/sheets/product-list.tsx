import type { Cue } from '@microdrama/contract';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { clockTime } from '@/components/clock-time';
import { ListRow } from '@/components/list-row';
import { t } from '@/i18n';
import { radius, sizes } from '@/theme';

interface Props {
  cues: Cue[];
  /** It scrolls by itself, in a tall sheet. */
  long: boolean;
  onChoose: (cue: Cue) => void;
}

/** The episode's cues, for the one that the viewer missed. */
export function ProductList({ cues, long, onChoose }: Props) {
  function row(cue: Cue) {
    const { title, priceText, imageUrl } = cue.product;
    const when = t('player.shownAt', { time: clockTime(cue.startSec) });
    return (
      <ListRow
        key={cue.id}
        title={title}
        subtitle={priceText ? `${priceText} · ${when}` : when}
        leading={<Artwork uri={imageUrl} name={title} width={52} ratio={1} style={styles.image} />}
        onPress={() => onChoose(cue)}
      />
    );
  }

  if (cues.length === 0) return <AppText tone="secondary">{t('errors.not_found')}</AppText>;
  if (long) return <FlatList data={cues} renderItem={({ item }) => row(item)} />;
  return <View style={styles.rows}>{cues.map(row)}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -sizes.gutter },
  image: { borderRadius: radius.card },
});
