import { queryOptions, useQuery } from '@tanstack/react-query';

import { request } from './client';
import { updateRole } from './session';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  async queryFn({ signal }) {
    const profile = await request('getProfile', { signal });
    updateRole(profile.role);
    return profile;
  },
});

export const useProfile = () => useQuery(profileQuery);
