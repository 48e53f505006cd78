import type { InboxItem } from '@microdrama/contract';
import { type Href, router } from 'expo-router';

import { markRead } from './inbox-query';

/** As much of an item as opening it needs. An alert carries this. */
export type Target = Pick<InboxItem, 'id' | 'targetType' | 'targetId' | 'seriesId'>;

/** Nothing for an announcement. A deleted target's own screen says that it is gone. */
export function routeTo({ targetType, targetId, seriesId }: Target): Href | undefined {
  if (targetType === 'none' || !targetId) return undefined;
  if (targetType === 'episode' && seriesId) return `/watch/${seriesId}?episode=${targetId}`;
  return `/series/${targetId}`;
}

export function openTarget(target: Target): void {
  markRead([target.id]);
  router.navigate(routeTo(target) ?? '/notifications');
}
