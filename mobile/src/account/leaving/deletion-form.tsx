import { formatPhone, withoutInvisibles } from '@microdrama/contract';
import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useProfile } from '@/api/profile';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { failureMessage } from '@/components/failure';
import { PageFrame } from '@/components/page-frame';
import { TextField } from '@/components/text-field';
import { useBrowserBack } from '@/components/use-browser-back';
import { useOnline } from '@/api/use-online';
import { t } from '@/i18n';

import { deleteAccount, type Setback } from './delete-account';
import { DeletionSummary } from './deletion-summary';
import { LogOutButton } from './log-out-button';

function problemText(setback: Setback | null | undefined, online: boolean): string | null {
  if (setback?.outcome === 'unconfirmed') return t('account.deletion.unconfirmed');
  if (!online) return t('account.deletion.offline');
  if (!setback) return null;
  return t('account.deletion.stillExists', { reason: failureMessage(setback.error) });
}

export function DeletionForm() {
  const phone = useProfile().data?.phone;
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: deleteAccount });
  const working = deletion.isPending;
  const confirmed = withoutInvisibles(typed).trim() === t('account.deletion.word');

  useBrowserBack(working);
  usePreventRemove(working, () => undefined);

  return (
    <PageFrame
      title={t('account.deletion.title')}
      leave={working ? 'none' : 'back'}
      layout="form"
      footer={
        <>
          <ErrorText message={working ? null : problemText(deletion.data, online)} />
          <TextField
            label={t('account.deletion.typeWord')}
            value={typed}
            readOnly={working}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            onChangeText={setTyped}
          />
          <Button
            label={t('account.deletion.confirm')}
            variant="danger"
            busy={working}
            disabled={!confirmed || !online}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <AppText role="heading" variant="title">
        {t('account.deletion.warning')}
      </AppText>
      <AppText tone="secondary">
        {phone
          ? t('account.deletion.whose', { phone: formatPhone(phone) })
          : t('account.deletion.whoseUnknown')}
      </AppText>
      <AppText role="heading" variant="heading">
        {t('account.deletion.goes')}
      </AppText>
      <DeletionSummary />
      <AppText role="heading" variant="heading">
        {t('account.deletion.stays')}
      </AppText>
      <AppText tone="secondary">{t('account.deletion.anonymous')}</AppText>
      <AppText tone="secondary">{t('account.deletion.justLeaving')}</AppText>
      <LogOutButton label={t('account.deletion.logOutInstead')} disabled={working} />
    </PageFrame>
  );
}
