import {
  type Cue,
  cueInput,
  cueProblem,
  DEFAULT_CUE_SEC,
  type Episode,
  Refusal,
  type SeriesStatus,
} from '@microdrama/contract';
import { useFormState } from 'react-hook-form';

import { request } from '@/api/client';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { t } from '@/i18n';

import { showSavedEpisode } from '../queries';
import { confirmEdit, editWarning } from '../questions';
import { parseSeconds } from '../typed-numbers';
import { useEditorForm } from '../use-editor-form';
import { exactTime } from './cue-times';

export interface CueSubject {
  status: SeriesStatus;
  episode: Episode;
  cue: Cue | undefined;
}

/** Takes one cue out of the shown episode, and puts its saved form in if there is one. */
export const showSavedCue = (episode: Episode, id: string, saved?: Cue) =>
  showSavedEpisode(episode, (shown) => ({
    ...shown,
    cues: shown.cues
      .filter((cue) => cue.id !== id)
      .concat(saved ?? [])
      .sort((a, b) => a.startSec - b.startSec),
  }));

export function useCueForm({ status, episode, cue }: CueSubject) {
  const others = episode.cues.filter(({ id }) => id !== cue?.id);

  const form = useEditorForm({
    schema: cueInput,
    saved: {
      productId: cue?.productId ?? null,
      startSec: exactTime(cue?.startSec ?? 0),
      durationSec: String(cue?.durationSec ?? DEFAULT_CUE_SEC),
    },
    toInput: ({ productId, startSec, durationSec }) => ({
      productId,
      startSec: parseSeconds(startSec),
      durationSec: parseSeconds(durationSec),
    }),
    async onSubmit(body, changed) {
      if (cue && !changed) return leave();
      const problem = cueProblem(body, episode.durationMs, others);
      if (problem) throw new Refusal(problem);
      if (!(await confirmEdit(editWarning(status)))) return;
      const stored = await (cue
        ? request('changeCue', { params: { id: cue.id }, body })
        : request('createCue', { params: { id: episode.id }, body }));
      leave();
      showSavedCue(episode, stored.id, stored);
    },
  });
  const leave: ReturnType<typeof useLeaveGuard> = useLeaveGuard(form.unsaved);
  const { errors } = useFormState({ control: form.control });

  const window = {
    startSec: parseSeconds(form.typed.startSec) || 0,
    durationSec: parseSeconds(form.typed.durationSec) || 0,
  };
  return {
    form,
    leave,
    window,
    others,
    clashes: cueProblem(window, episode.durationMs, others) !== null,
    startError:
      errors.startSec?.type === 'invalid' ? t('studio.cue.badTime') : errors.startSec?.message,
    productError: errors.productId && t('studio.cue.needsProduct'),
  };
}
