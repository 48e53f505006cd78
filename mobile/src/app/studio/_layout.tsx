import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation';

export default function StudioLayout() {
  return <Stack screenOptions={stackOptions} />;
}
