import type { User } from '@palace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { signIn } from '@/lib/api/account';
import { adoptUser } from '@/lib/api/query-client';
import { usePreferences } from '@/stores/preferences';

/** `onSignedIn` can still read where the user was heading. */
export function useSignIn(
  onSignedIn?: () => void,
): UseMutationResult<User, Error, Parameters<typeof signIn>[0]> {
  return useMutation({
    mutationFn: signIn,
    onSuccess(user) {
      void adoptUser(user);
      onSignedIn?.();
      usePreferences.setState({ pathAfterSignIn: null });
    },
  });
}
