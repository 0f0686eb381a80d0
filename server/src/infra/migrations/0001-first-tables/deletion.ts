export const DELETION = `
create table "erasures" (
  "id" text primary key not null,
  "userId" text not null unique references "users" on delete cascade,
  "leavesMemories" integer not null
);

create table "formerOwners" (
  "palaceId" text not null references "palaces" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  primary key ("palaceId", "userId")
);
create index "formerOwnersByUser" on "formerOwners" ("userId");
`;
