import { announcementInput } from '@microdrama/contract';

import { request } from '@/api/client';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { ErrorText } from '@/components/error-text';
import { FormField } from '@/components/form-field';
import { PageFrame } from '@/components/page-frame';
import { toast } from '@/components/toast';
import { useCheckedForm } from '@/components/use-checked-form';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { t } from '@/i18n';

export function AnnouncementScreen() {
  const form = useCheckedForm({
    schema: announcementInput,
    initial: { title: '', body: '' },
    async onSubmit(body) {
      const agreed = await confirm({
        title: t('review.announcement.confirmTitle'),
        message: t('review.announcement.confirmMessage'),
        confirmLabel: t('review.announcement.confirm'),
      });
      if (!agreed) return;
      await request('announce', { body });
      toast(t('review.announcement.sent'));
      leave();
    },
  });
  const leave: ReturnType<typeof useLeaveGuard> = useLeaveGuard(form.dirty);

  return (
    <PageFrame
      title={t('review.announcement.open')}
      layout="form"
      footer={
        <>
          <ErrorText message={form.formError} />
          <Button
            label={t('review.announcement.send')}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormField control={form.control} name="title" label={t('review.announcement.title')} />
      <FormField
        control={form.control}
        name="body"
        label={t('review.announcement.body')}
        multiline
      />
    </PageFrame>
  );
}
