/** The phone's database. Its format version is the number of steps applied. A released step is never edited. */
export const MIGRATIONS: string[][] = [
  [
    'create table documents (key text primary key, json text not null, savedAt integer not null)',
    'create table seenTrails (id text primary key, summary text not null, seenAt integer not null)',
    'create table places (id text primary key, folded text not null, place text not null)',
    `create table favorites (
      userId text not null, trailId text not null, createdAt integer not null, trail text not null,
      pending text check (pending in ('add', 'remove')),
      primary key (userId, trailId))`,
    `create table activities (
      id text primary key, userId text not null, startedAt integer not null, state text not null,
      draft text not null, summary text, syncState text not null default 'local',
      tries integer not null default 0, nextTryAt integer not null default 0)`,
    'create index activitiesByUser on activities (userId, startedAt)',
    `create table fixes (
      activityId text not null, t integer not null, lon real not null, lat real not null,
      ele real, acc real, segment integer not null, eleSource text not null,
      primary key (activityId, t)) without rowid`,
  ],
];
