import type { SeriesStatus } from '@microdrama/contract';

import { confirm } from '@/components/confirm';
import { t } from '@/i18n';

/** What an edit costs a series in this status. A draft has nothing to lose. */
export const editWarning = (status: SeriesStatus): string | null =>
  status === 'draft' ? null : t(`studio.backToDraft.${status}`);

export const paragraphs = (...texts: (string | null)[]) => texts.filter(Boolean).join('\n\n');

/** Resolves to whether to go on. Without a warning, nothing is asked. */
export const confirmEdit = async (warning: string | null): Promise<boolean> =>
  warning === null ||
  confirm({
    title: t('studio.backToDraft.title'),
    message: warning,
    confirmLabel: t('studio.backToDraft.confirm'),
  });
