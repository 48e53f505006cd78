import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { uploadImage } from '@/api/client';
import { RequestFailure } from '@/api/failure';
import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { ErrorText } from '@/components/error-text';
import { failureMessage } from '@/components/failure';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { AccessDenied } from './access-denied';
import { AccessNotice } from './access-notice';
import type { Size } from './centre-crop';
import { fitPhoto, type PhotoSource, pickPhoto } from './pick-photo';

const PREVIEW_WIDTH = 96;

interface Props {
  label: string;
  /** The URL of an uploaded image. */
  value: string | null | undefined;
  onChange: (url: string | null) => void;
  /** The photo is cropped to this shape and resized to it. */
  size: Size;
  round?: boolean;
  removable?: boolean;
  error?: string | null;
  /** A form holds its save while this is true. */
  onBusyChange?: (busy: boolean) => void;
}

async function pickAndUpload(source: PhotoSource, size: Size): Promise<string | null> {
  const photo = await pickPhoto(source, size);
  return photo && uploadImage(await fitPhoto(photo, size));
}

function problemText(error: Error | null): string | null {
  if (!error || error instanceof AccessDenied) return null;
  return error instanceof RequestFailure ? failureMessage(error) : t('account.photo.unreadable');
}

export function PhotoField(props: Props) {
  const { label, value, onChange, size, round, removable, error, onBusyChange } = props;
  const pick = useMutation({
    mutationFn: (source: PhotoSource) => pickAndUpload(source, size),
    onMutate: () => onBusyChange?.(true),
    onSuccess: (url) => (url ? onChange(url) : undefined),
    onSettled: () => onBusyChange?.(false),
  });

  const choice = (name: PhotoSource | 'remove', icon: IconName, onPress: () => void) => (
    <Tappable
      label={t('account.photo.action', { label, action: t(`account.photo.${name}`) })}
      disabled={pick.isPending}
      onPress={onPress}
      style={styles.choice}
    >
      <Icon name={icon} size={20} color={colors.link} />
      <AppText tone="link" style={styles.shrinks}>
        {t(`account.photo.${name}`)}
      </AppText>
    </Tappable>
  );

  const state = pick.isPending ? 'uploading' : value && 'chosen';
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" tone="secondary">
        {label}
      </AppText>
      <View style={styles.row}>
        <View
          accessible={Boolean(state)}
          role={state ? 'img' : undefined}
          aria-label={state ? t(`account.photo.${state}`, { label }) : undefined}
        >
          <Artwork
            uri={value}
            name=""
            width={PREVIEW_WIDTH}
            ratio={size.width / size.height}
            style={[styles.preview, round && styles.round]}
          >
            {pick.isPending && <ActivityIndicator color={colors.action} />}
            {!state && (
              <Icon name={round ? 'person' : 'image-outline'} size={36} color={colors.textMuted} />
            )}
          </Artwork>
        </View>
        <View style={styles.shrinks}>
          {choice('gallery', 'images-outline', () => pick.mutate('gallery'))}
          {choice('camera', 'camera-outline', () => pick.mutate('camera'))}
          {removable && value ? choice('remove', 'trash-outline', () => onChange(null)) : null}
        </View>
      </View>
      {pick.error instanceof AccessDenied && <AccessNotice access={pick.error.access} />}
      <ErrorText message={problemText(pick.error) ?? error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  preview: { backgroundColor: colors.raised },
  round: { borderRadius: radius.round },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinks: { flexShrink: 1 },
});
