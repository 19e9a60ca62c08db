import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { useFileVideo } from '../../state/photoViewer';
import { usePrefetchVideo } from '../../state/playback';
import { Icon } from '../../ui/Icon';
import { mediaColors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const BUTTON_SIZE = 76;

export function PlayButton({ file }: { file: RemoteFile }): ReactElement | null {
  const navigation = useNavigation();
  const video = useFileVideo(file);
  usePrefetchVideo(video);
  if (!video) return null;
  return (
    <Touchable
      label={`Play ${getFileName(file.path)}`}
      onPress={() => navigation.navigate('Player', { video })}
      style={styles.button}
    >
      <Icon name="play" size={34} style={styles.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: mediaColors.track,
    backgroundColor: mediaColors.badge,
  },
  // Centres the triangle by its area.
  icon: { marginLeft: 4, color: mediaColors.text },
});
