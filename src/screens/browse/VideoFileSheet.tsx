import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getFileName } from '../../lib/media/paths';
import type { Video } from '../../lib/media/types';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import type { OverlayProps } from '../../ui/Overlay';
import { useDownloadActions } from '../shared/download/useDownloadActions';

export function VideoFileSheet({
  video,
  ...overlayProps
}: OverlayProps & { video: Video }): ReactElement {
  const navigation = useNavigation();
  const { file } = video;
  const actions: SheetAction[] = [
    {
      label: 'Play',
      icon: 'play-outline',
      onPress: () => navigation.navigate('Player', { video }),
    },
    ...useDownloadActions(video),
  ];
  return (
    <ActionSheet
      {...overlayProps}
      title={file ? getFileName(file.path) : video.title}
      actions={actions}
    />
  );
}
