import { ScrollView, StyleSheet } from 'react-native';

import { NoticeCard, type NoticeCardProps } from '@/components/notice-card';
import { t } from '@/i18n';
import { centredColumn, colors } from '@/theme';

import type { Problem } from '../core/viewing';
import { playback } from '../playback';
import { leavePlayer } from './leave-player';

function noticeOf(problem: Problem): NoticeCardProps {
  if (problem === 'gone') {
    return {
      icon: 'eye-off-outline',
      title: t('errors.not_found'),
      caption: t('common.goneHint'),
      action: { label: t('common.goBack'), onPress: () => leavePlayer() },
    };
  }
  const offline = problem === 'offline';
  return {
    icon: offline ? 'cloud-offline-outline' : 'alert-circle-outline',
    title: t(offline ? 'errors.offline' : 'player.failed'),
    caption: t(offline ? 'player.offlineHint' : 'player.failedHint'),
    action: { label: t('common.retry'), onPress: () => playback.retry() },
  };
}

export function ProblemNotice({ problem }: { problem: Problem }) {
  return (
    <ScrollView role="alert" style={styles.layer} contentContainerStyle={styles.content}>
      <NoticeCard {...noticeOf(problem)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { ...centredColumn, flexGrow: 1, justifyContent: 'center', paddingVertical: 80 },
});
