export const MAX_MEMBER_COUNT = 25;

export interface Group {
  id: string;
  name: string;
  joinCode: string;
  ownerId: string;
}

export function normalizeJoinCode(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

/** "K7M 4QP" */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 3)} ${joinCode.slice(3)}`;
}
