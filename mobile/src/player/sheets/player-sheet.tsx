import type { Episode } from '@microdrama/contract';

import { BottomSheet } from '@/components/bottom-sheet';
import { type CopyKey, t } from '@/i18n';

import { usePlayback } from '../playback';
import { EpisodeDrawer } from './episode-drawer';
import { ProductDetails } from './product-details';
import { ProductList } from './product-list';
import { SpeedChoices } from './speed-choices';
import { StoreButton } from './store-button';
import type { Sheet, SheetContent } from './use-sheet';

const titles = {
  episodes: 'player.episodes',
  products: 'player.productsTitle',
  product: 'player.product',
  speed: 'player.speed',
} as const satisfies Record<SheetContent['kind'], CopyKey>;

/** One sheet whose content changes, since iOS can't present a second while the first sinks. */
export function PlayerSheet({ sheet, episode }: { sheet: Sheet; episode: Episode }) {
  const { open, content, show, close } = sheet;
  const { kind } = content;
  const long = kind === 'episodes' || (kind === 'products' && episode.cues.length > 5);
  const gone = usePlayback(({ problem }) => problem === 'gone');
  // The episode is looked up as the sheet opens, so a deleted product drops out of it.
  const cue =
    content.kind === 'product' && !gone
      ? episode.cues.find(({ id }) => id === content.cue.id)
      : undefined;
  return (
    <BottomSheet
      footer={cue && <StoreButton episode={episode} cue={cue} />}
      open={open}
      title={t(titles[kind])}
      layout={long ? 'fill' : 'fit'}
      onClose={close}
    >
      {kind === 'episodes' && <EpisodeDrawer currentId={episode.id} onChosen={close} />}
      {kind === 'speed' && <SpeedChoices onChosen={close} />}
      {kind === 'products' && (
        <ProductList
          cues={episode.cues}
          long={long}
          onChoose={(chosen) => show({ kind: 'product', cue: chosen })}
        />
      )}
      {kind === 'product' && <ProductDetails cue={cue} />}
    </BottomSheet>
  );
}
