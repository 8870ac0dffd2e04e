import type { Member } from '../domain/buddies/member';
import type { Database } from '../interfaces/Database';
import { runInTransaction } from './runInTransaction';

export function listMembersByGroupId(database: Database): Record<string, Member[]> {
  const rows = database.selectRows<{ groupId: string; json: string }>(
    'SELECT groupId, json FROM group_members ORDER BY rowid',
  );
  const membersByGroupId: Record<string, Member[]> = {};
  for (const { groupId, json } of rows) {
    (membersByGroupId[groupId] ??= []).push(JSON.parse(json) as Member);
  }
  return membersByGroupId;
}

export function saveMember(database: Database, groupId: string, member: Member): void {
  database.runStatement(
    `INSERT INTO group_members (groupId, userId, json) VALUES (?, ?, ?)
     ON CONFLICT (groupId, userId) DO UPDATE SET json = excluded.json`,
    [groupId, member.userId, JSON.stringify(member)],
  );
}

export function replaceMembers(
  database: Database,
  groupId: string,
  members: readonly Member[],
): void {
  runInTransaction(database, () => {
    database.runStatement('DELETE FROM group_members WHERE groupId = ?', [groupId]);
    members.forEach(member => saveMember(database, groupId, member));
  });
}
