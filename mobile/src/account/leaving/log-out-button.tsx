import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/button';
import type { TappableProps } from '@/components/tappable';

import { logOut } from './log-out';

export function LogOutButton(props: Pick<TappableProps, 'label' | 'disabled' | 'style'>) {
  const { mutate, isPending } = useMutation({ mutationFn: logOut });
  return <Button {...props} variant="outline" busy={isPending} onPress={() => mutate()} />;
}
