export const LEGACY = `
create table "legacyPlans" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces" on delete cascade,
  "ownerId" text not null references "users" on delete cascade,
  "verifierHash" text,
  "status" text not null,
  "confirmedAt" bigint,
  "disputeEndsAt" bigint,
  "warnedAt" bigint,
  "watchedAt" bigint,
  "sealed" bytea not null
);
create unique index "legacyPlanOfPalace" on "legacyPlans" ("palaceId") where "status" != 'transferred';
create index "legacyPlansByOwner" on "legacyPlans" ("ownerId", "status");
create index "legacyPlansByVerifier" on "legacyPlans" ("verifierHash");

create table "legacyNamings" (
  "planId" text not null references "legacyPlans" on delete cascade,
  "emailHash" text not null,
  "part" text not null,
  "createdAt" bigint not null,
  primary key ("planId", "emailHash", "part")
);
`;
