import { Redirect, Stack } from 'expo-router';

import { useSession } from '@/api/session';
import { stackOptions } from '@/components/navigation';

export default function ReviewLayout() {
  const role = useSession((session) => session.role);
  return role === 'reviewer' ? <Stack screenOptions={stackOptions} /> : <Redirect href="/" />;
}
