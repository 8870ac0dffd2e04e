/** It has no foreign key, because `id` names a row in the table of its `kind`. */
export const PLAN_ITEMS = `
  CREATE TABLE plan_items (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    planId TEXT NOT NULL,
    updatedAt INTEGER,
    PRIMARY KEY (kind, id, planId)
  );
`;
