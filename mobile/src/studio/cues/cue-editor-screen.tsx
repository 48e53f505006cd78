import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { request } from '@/api/client';
import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { FormField } from '@/components/form-field';
import { PageFrame } from '@/components/page-frame';
import { t } from '@/i18n';
import { EpisodePreview } from '@/player/episode-preview';
import { space } from '@/theme';

import { DeleteButton } from '../delete-button';
import { EditorFallback } from '../editor-parts';
import { useOwnSeries } from '../queries';
import { editWarning, paragraphs } from '../questions';
import { CueScrubber } from './cue-scrubber';
import { exactTime } from './cue-times';
import { ProductField } from './product-field';
import { type CueSubject, showSavedCue, useCueForm } from './use-cue-form';

const PREVIEW_SHARE = 0.3;
const TIME_WIDTH = 132;

function CueEditor(subject: CueSubject) {
  const { status, episode, cue } = subject;
  const { form, leave, window, others, clashes, startError, productError } = useCueForm(subject);
  const lengthSec = episode.durationMs / 1000;
  const { height, fontScale } = useWindowDimensions();
  const timeField = { flexGrow: 1, flexShrink: 1, flexBasis: TIME_WIDTH * fontScale };
  const recheck = { shouldValidate: true };

  return (
    <PageFrame
      title={t(cue ? 'studio.cue.title' : 'studio.cue.newTitle')}
      layout="form"
      action={
        cue && (
          <DeleteButton
            label={t('studio.cue.delete')}
            question={{
              title: t('studio.cue.deleteTitle'),
              message: paragraphs(t('studio.cue.deleteMessage'), editWarning(status)),
            }}
            remove={() => request('deleteCue', { params: { id: cue.id } })}
            onDeleted={() => {
              leave();
              showSavedCue(episode, cue.id);
            }}
          />
        )
      }
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button label={t('studio.cue.save')} busy={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <EpisodePreview
        episode={episode}
        positionSec={Math.min(window.startSec, lengthSec)}
        style={{ height: height * PREVIEW_SHARE }}
      />
      <CueScrubber
        lengthSec={lengthSec}
        cue={window}
        others={others}
        clashes={clashes}
        onScrub={(seconds) => form.setValue('startSec', exactTime(seconds), recheck)}
      />
      <View style={styles.times}>
        <View style={timeField}>
          <FormField
            control={form.control}
            name="startSec"
            label={t('studio.cue.start')}
            hint={t('studio.cue.startHint')}
            error={startError}
            // The decimal pad has no colon.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        </View>
        <View style={timeField}>
          <FormField
            control={form.control}
            name="durationSec"
            label={t('studio.cue.duration')}
            inputMode="decimal"
          />
        </View>
      </View>
      <ProductField
        initial={cue?.product}
        error={productError}
        onChange={(id) => form.setValue('productId', id, recheck)}
      />
    </PageFrame>
  );
}

interface Props {
  seriesId: string;
  episodeId: string;
  /** Left out for a new cue. */
  id?: string;
}

export function CueEditorScreen({ seriesId, episodeId, id }: Props) {
  const query = useOwnSeries(seriesId);
  const episode = query.data?.episodes.find((candidate) => candidate.id === episodeId);
  const cue = episode?.cues.find((candidate) => candidate.id === id);
  if (!query.data || episode?.uploadState !== 'ready' || (id && !cue)) {
    return <EditorFallback title={t('studio.cue.title')} query={query} />;
  }
  return <CueEditor status={query.data.status} episode={episode} cue={cue} />;
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
