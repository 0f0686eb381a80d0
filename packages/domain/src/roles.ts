export const VISITOR_ROLES = ['contributor', 'viewer'] as const;
export type VisitorRole = (typeof VISITOR_ROLES)[number];

export const INVITE_VALID_DAYS = 30;

export const ROLES = ['owner', ...VISITOR_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const mayHang = (role: Role): boolean => role !== 'viewer';

export const mayChangeMemory = (role: Role, isAuthor: boolean): boolean =>
  role === 'owner' || (role === 'contributor' && isAuthor);
