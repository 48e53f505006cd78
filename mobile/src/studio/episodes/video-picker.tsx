import { limits, Refusal } from '@microdrama/contract';
import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { failureMessage } from '@/components/failure';
import { t } from '@/i18n';
import { AccessDenied } from '@/pickers/access-denied';
import { AccessNotice } from '@/pickers/access-notice';

import { pickVideo } from '../uploads/pick-video';
import type { PickedVideo } from '../uploads/picked-video';

export const MEGABYTE = 1024 * 1024;

interface Props {
  label: string;
  primary?: boolean;
  onPick: (video: PickedVideo) => unknown;
}

/** Opens the gallery, and says why if the chosen video can't be uploaded. */
export function VideoPicker({ label, primary, onPick }: Props) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: pickVideo,
    onSuccess: (video) => video && onPick(video),
  });
  const problem = error instanceof Refusal ? failureMessage(error) : t('studio.upload.unreadable');
  return (
    <>
      <Button
        label={label}
        variant={primary ? 'primary' : 'outline'}
        busy={isPending}
        onPress={() => mutate()}
      />
      {error instanceof AccessDenied ? (
        <AccessNotice access="gallery" />
      ) : (
        <ErrorText message={error && problem} />
      )}
      <AppText variant="detail" tone="muted">
        {t('studio.episode.videoHint', {
          megabytes: limits.videoBytes / MEGABYTE,
          minutes: limits.videoSec / 60,
        })}
      </AppText>
    </>
  );
}
