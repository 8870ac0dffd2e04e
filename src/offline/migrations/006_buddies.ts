export const BUDDIES = `
  CREATE TABLE outbox (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    payload TEXT NOT NULL,
    PRIMARY KEY (kind, key)
  );

  CREATE TABLE group_members (
    groupId TEXT NOT NULL,
    userId TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (groupId, userId)
  );
`;
