import { finishSetup } from '@/api/session';
import { Button } from '@/components/button';
import { t } from '@/i18n';

import { ProfileEditor } from './profile-editor';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  const form = useProfileForm(null, finishSetup);
  return (
    <ProfileEditor
      form={form}
      title={t('account.form.setupTitle')}
      leave="none"
      hint={t('account.form.setupHint')}
      alternative={<Button label={t('account.form.skip')} variant="plain" onPress={finishSetup} />}
    />
  );
}
