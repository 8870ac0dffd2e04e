import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import { selectVisibleGroupId, type SharingState, type SharingStore } from './sharingStore';

const MARKER_DIRECTORY = 'sharing';
const MARKER_PATH = `${MARKER_DIRECTORY}/visible`;

function selectIsVisible(state: SharingState): boolean {
  return selectVisibleGroupId(state) !== null;
}

/**
 * Keeps an empty file for as long as the hunter is visible. A full disk can refuse to store a Hide
 * but still deletes a file, so a launch that finds no marker hides the hunter.
 */
export function syncVisibilityMarker(
  { crashReporter, fileSystem }: Services,
  { notices, sharing }: { notices: NoticeStore; sharing: SharingStore },
): void {
  const enqueueTask = createTaskQueue(crashReporter.reportError);

  async function writeMarker(): Promise<void> {
    await fileSystem.createDirectory(MARKER_DIRECTORY);
    await fileSystem.writeFile(MARKER_PATH, new Uint8Array());
  }

  async function hideWithoutMarker(): Promise<void> {
    if ((await fileSystem.listFiles(MARKER_DIRECTORY)).length === 0) {
      sharing.getState().setHidden(true);
      notices.getState().showNotice(i18n.t('sharing.hiddenAtLaunch'));
    }
  }

  if (selectIsVisible(sharing.getState())) {
    enqueueTask(hideWithoutMarker);
  }
  watchStore(sharing, selectIsVisible, isVisible =>
    enqueueTask(isVisible ? writeMarker : () => fileSystem.deletePath(MARKER_PATH)),
  );
}
