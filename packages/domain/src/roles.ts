export const ROLES = ['owner', 'contributor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const mayHang = (role: Role): boolean => role !== 'viewer';

export const mayChangeMemory = (role: Role, isAuthor: boolean): boolean =>
  role === 'owner' || (role === 'contributor' && isAuthor);
