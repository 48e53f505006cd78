import { rejectionInput, type SeriesDetail } from '@microdrama/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { request } from '@/api/client';
import { failureCode } from '@/api/failure';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { ButtonPair } from '@/components/button-pair';
import { ErrorText } from '@/components/error-text';
import { failureMessage } from '@/components/failure';
import { FormField } from '@/components/form-field';
import { toast } from '@/components/toast';
import { useCheckedForm } from '@/components/use-checked-form';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { t } from '@/i18n';

interface Props {
  series: SeriesDetail;
  /** The series is no cached copy from before this screen opened. */
  fresh: boolean;
  reload: () => Promise<unknown>;
}

const isOvertaken = (error: unknown) =>
  ['stale_revision', 'wrong_status', 'not_found'].includes(failureCode(error));

export function Verdict({ series, fresh, reload }: Props) {
  // A refetch can bring a newer revision, which must not be judged as if it had been seen.
  const [revision, setRevision] = useState<number>();
  if (revision === undefined && fresh) setRevision(series.revision);
  const [rejecting, setRejecting] = useState(false);
  const params = { id: series.id };

  async function deliver(verdict: Promise<unknown>, outcome: string): Promise<void> {
    await verdict.catch(async (error: unknown) => {
      if (isOvertaken(error)) {
        setRejecting(false);
        await reload();
      }
      throw error;
    });
    setRejecting(false);
    toast(outcome);
    leave();
  }

  const approval = useMutation({
    mutationFn: (seen: number) =>
      deliver(
        request('approveSeries', { params, body: { revision: seen } }),
        t('review.series.approved'),
      ),
  });
  const rejection = useCheckedForm({
    schema: rejectionInput,
    initial: { note: '' },
    toInput: ({ note }) => ({ note, revision }),
    onSubmit: (body) =>
      deliver(request('rejectSeries', { params, body }), t('review.series.rejected')),
  });
  const leave = useLeaveGuard(rejection.dirty);

  if (fresh && series.status !== 'submitted') {
    return <ErrorText message={t('review.series.notWaiting')} />;
  }
  if (revision !== undefined && revision !== series.revision) {
    return (
      <>
        <ErrorText message={t('errors.stale_revision')} />
        <Button
          label={t('review.series.again')}
          onPress={() => {
            approval.reset();
            rejection.reset(undefined, { keepValues: true, keepDirty: true });
            setRevision(series.revision);
          }}
        />
      </>
    );
  }

  const disabled = revision === undefined || approval.isPending;
  return (
    <>
      <ErrorText message={approval.error && failureMessage(approval.error)} />
      <ButtonPair
        lesser={{ label: t('review.series.reject'), disabled, onPress: () => setRejecting(true) }}
        main={{
          label: t('review.series.approve'),
          disabled,
          onPress: () => approval.mutate(series.revision),
        }}
      />
      <BottomSheet
        open={rejecting}
        title={t('review.series.rejectTitle')}
        onClose={() => setRejecting(false)}
      >
        <FormField
          control={rejection.control}
          name="note"
          label={t('review.series.note')}
          hint={t('review.series.noteHint')}
          multiline
        />
        <ErrorText message={rejection.formError} />
        <Button
          label={t('review.series.sendRejection')}
          variant="danger"
          busy={rejection.submitting}
          onPress={rejection.submit}
        />
      </BottomSheet>
    </>
  );
}
