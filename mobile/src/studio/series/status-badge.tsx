import type { SeriesStatus } from '@microdrama/contract';

import { Badge } from '@/components/badge';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

const statusTones = {
  draft: 'secondary',
  submitted: 'action',
  approved: 'success',
  rejected: 'danger',
} satisfies Record<SeriesStatus, Tone>;

export const StatusBadge = ({ status }: { status: SeriesStatus }) => (
  <Badge label={t(`studio.status.${status}`)} tone={statusTones[status]} />
);
