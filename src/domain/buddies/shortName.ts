import { getFirstName, type Member } from './member';

type Person = Pick<Member, 'userId' | 'displayName'>;

/** The returned function gives the first name, or the whole name if another of `members` shares it. */
export function createShortNameGetter(members: readonly Person[]): (person: Person) => string {
  const userIdsByFirstName = new Map<string, string[]>();
  for (const { userId, displayName } of members) {
    const firstName = getFirstName(displayName);
    userIdsByFirstName.set(firstName, [...(userIdsByFirstName.get(firstName) ?? []), userId]);
  }
  return ({ userId, displayName }) => {
    const firstName = getFirstName(displayName);
    const isAmbiguous = userIdsByFirstName.get(firstName)?.some(otherId => otherId !== userId);
    return isAmbiguous ? displayName : firstName;
  };
}
