import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

import { t } from '@/i18n';

import { PageFrame } from './page-frame';
import { GoneNotice, NoticePage } from './query-states';

export function MissingScreen() {
  return (
    <PageFrame>
      <GoneNotice />
    </PageFrame>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hide(), []);
  return (
    <PageFrame leave="none">
      <NoticePage
        icon="alert-circle-outline"
        title={t('common.crashed')}
        caption={t('common.crashedHint')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </PageFrame>
  );
}
