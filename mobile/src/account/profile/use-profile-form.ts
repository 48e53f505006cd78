import { type Profile, type ProfileInput, profileInput } from '@microdrama/contract';
import { useState } from 'react';

import { request } from '@/api/client';
import { profileQuery } from '@/api/profile';
import { queryClient } from '@/api/query-client';
import { useCheckedForm } from '@/components/use-checked-form';

export async function saveProfile(body: ProfileInput): Promise<void> {
  // A read that is still on its way holds the old values.
  await queryClient.cancelQueries(profileQuery);
  queryClient.setQueryData(profileQuery.queryKey, await request('saveProfile', { body }));
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(profile: Profile | null, onSaved: () => void) {
  const [opened] = useState(profile);
  return useCheckedForm({
    schema: profileInput,
    initial: {
      name: opened?.name ?? '',
      username: opened?.username ?? '',
      bio: opened?.bio ?? '',
      email: opened?.email ?? '',
      photoUrl: opened?.photoUrl ?? null,
    },
    async onSubmit(input) {
      // Only what was changed, so that a cached profile cannot undo another device's edit.
      const changes = Object.entries(input).filter(
        ([field, value]) => value !== (opened?.[field as keyof Profile] ?? null),
      );
      await saveProfile(Object.fromEntries(changes));
      onSaved();
    },
  });
}
