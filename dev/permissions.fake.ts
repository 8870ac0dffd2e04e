import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  PermissionStatuses,
} from '../src/interfaces/PermissionService';

export interface FakePermissions extends PermissionService {
  /** As in the system settings: the app sees the change when it next asks. */
  setStatuses(statuses: Partial<PermissionStatuses>): void;
  /** The user's answer to the next prompts for `name`. The default is `granted`. */
  setPromptAnswer(name: PermissionName, answer: PermissionStatus): void;
  getRequestedNames(): PermissionName[];
  getSettingsOpenCount(): number;
}

export function createFakePermissions(statuses: PermissionStatuses): FakePermissions {
  const promptAnswers = new Map<PermissionName, PermissionStatus>();
  const requestedNames: PermissionName[] = [];
  let settingsOpenCount = 0;
  return {
    getStatuses: async () => ({ ...statuses }),
    async requestPermission(name) {
      requestedNames.push(name);
      if (statuses[name] === 'undetermined') {
        statuses[name] = promptAnswers.get(name) ?? 'granted';
      }
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    setStatuses: changes => Object.assign(statuses, changes),
    setPromptAnswer: (name, answer) => promptAnswers.set(name, answer),
    getRequestedNames: () => [...requestedNames],
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
