import type { Episode, SeriesCard } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { usePlayback } from '../playback';
import type { SheetContent } from '../sheets/use-sheet';
import { commands } from './commands';
import { useFavorite } from './use-favorite';

interface ActionProps {
  icon: IconName;
  caption: string;
  label?: string;
  color?: string;
  onPress: () => void;
}

function Action({ icon, caption, label, color, onPress }: ActionProps) {
  return (
    <Tappable label={label ?? caption} onPress={() => onPress()} style={styles.action}>
      <View style={styles.disc}>
        <Icon name={icon} size={23} color={color} />
      </View>
      <AppText variant="detail" allowFontScaling={false} style={styles.caption}>
        {caption}
      </AppText>
    </Tappable>
  );
}

function FavoriteAction({ series, onUse }: Pick<Props, 'series' | 'onUse'>) {
  const { on, icon, label, toggle } = useFavorite(series);
  return (
    <Action
      icon={icon}
      label={label}
      caption={t('player.favorite')}
      color={on ? colors.danger : undefined}
      onPress={() => {
        toggle();
        onUse();
      }}
    />
  );
}

interface Props {
  series: SeriesCard;
  episode: Episode;
  onSheet: (content: SheetContent) => void;
  onUse: () => void;
}

export function ActionRail({ series, episode, onSheet, onUse }: Props) {
  const preview = usePlayback((state) => state.preview);
  const speed = usePlayback((state) => state.speed);
  const hasNext = usePlayback(({ page, pages }) => pages.some((other) => other.page > page));
  return (
    <View style={styles.rail}>
      {episode.cues.length > 0 && (
        <Action
          icon="bag-handle-outline"
          caption={t('player.products')}
          onPress={() => onSheet({ kind: 'products' })}
        />
      )}
      {!preview && <FavoriteAction series={series} onUse={onUse} />}
      <Action
        icon="albums-outline"
        caption={t('player.episodes')}
        onPress={() => onSheet({ kind: 'episodes' })}
      />
      <Action
        icon="speedometer-outline"
        label={t('player.speedLabel', { speed })}
        caption={speed === 1 ? t('player.speed') : t('player.rate', { speed })}
        color={speed === 1 ? undefined : colors.action}
        onPress={() => onSheet({ kind: 'speed' })}
      />
      {hasNext && (
        <Action
          icon="play-skip-forward-outline"
          label={t('player.nextEpisode')}
          caption={t('player.next')}
          onPress={commands.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: space.md },
  action: { width: 64, alignItems: 'center', gap: 2 },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  caption: { fontWeight: '600', textShadowColor: colors.page, textShadowRadius: 4 },
});
