import type { Episode } from '@microdrama/contract';

import { BottomSheet } from '@/components/bottom-sheet';
import { type CopyKey, t } from '@/i18n';

import { EpisodeDrawer } from './episode-drawer';
import { ProductDetails } from './product-details';
import { ProductList } from './product-list';
import { SpeedChoices } from './speed-choices';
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
  return (
    <BottomSheet open={open} title={t(titles[kind])} layout={long ? 'fill' : 'fit'} onClose={close}>
      {kind === 'episodes' && <EpisodeDrawer currentId={episode.id} onChosen={close} />}
      {kind === 'speed' && <SpeedChoices onChosen={close} />}
      {kind === 'products' && (
        <ProductList
          cues={episode.cues}
          long={long}
          onChoose={(cue) => show({ kind: 'product', cue })}
        />
      )}
      {content.kind === 'product' && <ProductDetails episode={episode} cueId={content.cue.id} />}
    </BottomSheet>
  );
}
