import { useMutation } from '@tanstack/react-query';

import { failureCode } from '@/api/failure';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/icon-button';
import { toastFailure } from '@/components/toast';
import { t } from '@/i18n';

interface Props {
  label: string;
  question: { title: string; message: string };
  remove: () => Promise<unknown>;
  onDeleted: () => void;
}

/** An editor's header action. It asks first. */
export function DeleteButton({ label, question, remove, onDeleted }: Props) {
  const deletion = useMutation({
    mutationFn: remove,
    onSuccess: onDeleted,
    // It is gone already if the reply to an earlier try was lost.
    onError: (error) => (failureCode(error) === 'not_found' ? onDeleted() : toastFailure(error)),
  });

  async function ask() {
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      deletion.mutate();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      label={label}
      disabled={deletion.isPending}
      onPress={() => void ask()}
    />
  );
}
