import type { User } from '@palace/domain';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('This screen is only for someone who is signed in');
  return user;
}
