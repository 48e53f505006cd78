import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { finishSetup, useSession } from '@/api/session';
import { AppText } from '@/components/app-text';
import { PageFrame } from '@/components/page-frame';
import { Wordmark } from '@/components/wordmark';
import { t } from '@/i18n';

import { CodeEntry } from '../sign-in/code-entry';
import { usePendingCode } from '../sign-in/pending-code';
import { PhoneForm } from '../sign-in/phone-form';
import { SessionNotice } from '../sign-in/session-notice';
import { DeletionForm } from './deletion-form';

/** It has a sign-in of its own, so that a link to it serves someone without the app. */
export function DeleteAccountScreen() {
  const { status, endedBy, needsSetup } = useSession();
  // Someone who signs in here did not come to set up a profile, and Back must reach Home.
  useEffect(() => {
    if (needsSetup) finishSetup();
  }, [needsSetup]);

  if (status === 'starting') return null;
  if (status === 'signedIn') return <DeletionForm />;
  if (endedBy === 'deleted' || endedBy === 'loggedOut') return <Redirect href="/sign-in" />;
  return <SignInToDelete expired={endedBy === 'expired'} />;
}

function SignInToDelete({ expired }: { expired: boolean }) {
  const pending = usePendingCode();
  const [sent, setSent] = useState(false);
  if (sent && pending) return <CodeEntry pending={pending} onLeave={() => setSent(false)} />;
  return (
    <PageFrame title={t('account.deletion.title')} leave="none" layout="form">
      <Wordmark />
      {expired ? (
        <SessionNotice message={t('account.deletion.expired')} />
      ) : (
        <AppText tone="secondary">{t('account.deletion.signInFirst')}</AppText>
      )}
      <PhoneForm onSent={() => setSent(true)} />
    </PageFrame>
  );
}
