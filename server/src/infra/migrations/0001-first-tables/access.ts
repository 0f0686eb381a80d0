export const ACCESS = `
create table "access" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces" on delete cascade,
  "roomId" text not null references "rooms" on delete cascade,
  "emailHash" text,
  "tokenHash" text unique,
  "userId" text references "users" on delete cascade,
  "role" text not null,
  "status" text not null,
  "expiresAt" bigint not null,
  "createdAt" bigint not null,
  "sealed" bytea not null,
  unique ("roomId", "emailHash"),
  unique ("roomId", "userId"),
  check (("status" = 'accepted') = ("userId" is not null))
);
create index "accessByUser" on "access" ("userId", "palaceId", "role", "roomId");
create index "accessByEmail" on "access" ("emailHash", "status");
create index "accessByPalace" on "access" ("palaceId");

create table "sentInvites" (
  "userId" text not null references "users" on delete cascade,
  "mailedToHash" text,
  "createdAt" bigint not null
);
create index "sentInvitesByUser" on "sentInvites" ("userId", "mailedToHash", "createdAt");
create index "sentInvitesByReader" on "sentInvites" ("mailedToHash");
create index "sentInvitesByAge" on "sentInvites" ("createdAt");
`;
