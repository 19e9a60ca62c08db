import { useCallback, useState } from 'react';
import { isSameFile } from '../../lib/media/fileIdentity';
import { getFileKind } from '../../lib/media/fileKind';
import type { RemoteFile } from '../../lib/media/types';
import type { RootStackParams } from '../../navigation/routes';
import { useFileWindow } from '../../state/photoViewer';

/** The window moves when the current file is this close to one of its ends. */
const WINDOW_MARGIN = 8;
/** Relative to the current file, in the direction of the last swipe; the nearest come first. */
const PREFETCH_STEPS = [1, -1, 2, 3];

interface ViewerPosition {
  files: RemoteFile[];
  /** Changes when `files` is replaced, which renumbers them. */
  windowKey: number;
  index: number;
  file: RemoteFile;
  /** The photos that the next swipes are likely to show. */
  upcomingPhotos: RemoteFile[];
  selectIndex(index: number): void;
}

export function useViewerPosition({
  file: openedFile,
  scope,
}: RootStackParams['PhotoViewer']): ViewerPosition {
  const [anchor, setAnchor] = useState(openedFile);
  const [{ selectedFile, direction }, setSelection] = useState({
    selectedFile: openedFile,
    direction: 1,
  });
  const { files, startIndex, hasEarlierFiles, hasLaterFiles } = useFileWindow(
    openedFile,
    scope,
    anchor,
  );
  const index = Math.max(
    0,
    files.findIndex((file) => isSameFile(file, selectedFile)),
  );

  const selectIndex = useCallback(
    (newIndex: number) => {
      const newFile = files[newIndex];
      if (!newFile) return;
      setSelection((selection) => {
        const previousIndex = files.findIndex((file) => isSameFile(file, selection.selectedFile));
        return newIndex === previousIndex
          ? selection
          : { selectedFile: newFile, direction: Math.sign(newIndex - previousIndex) };
      });
      const isNearStart = hasEarlierFiles && newIndex < WINDOW_MARGIN;
      const isNearEnd = hasLaterFiles && newIndex >= files.length - WINDOW_MARGIN;
      if (isNearStart || isNearEnd) setAnchor(newFile);
    },
    [files, hasEarlierFiles, hasLaterFiles],
  );

  const upcomingPhotos = PREFETCH_STEPS.flatMap(
    (step) => files[index + step * direction] ?? [],
  ).filter(({ path }) => getFileKind(path) !== 'video');
  return {
    files,
    windowKey: startIndex,
    index,
    file: files[index] ?? openedFile,
    upcomingPhotos,
    selectIndex,
  };
}
