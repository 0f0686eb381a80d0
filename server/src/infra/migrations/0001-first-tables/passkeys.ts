export const PASSKEYS = `
create table "passkeys" (
  "id" text primary key not null,
  "userId" text not null references "users" on delete cascade,
  "credentialId" text not null unique,
  "sealed" bytea not null,
  "counter" bigint not null,
  "createdAt" bigint not null,
  "lastUsedAt" bigint
);
create index "passkeysByUser" on "passkeys" ("userId");

create table "passkeyChallenges" (
  "id" text primary key not null,
  "userId" text references "users" on delete cascade,
  "challenge" text not null,
  "expiresAt" bigint not null
);
create index "passkeyChallengesByExpiry" on "passkeyChallenges" ("expiresAt");
`;
