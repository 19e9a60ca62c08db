import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { usePhotoThumbnail } from '../../state/photos';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ArtworkImage } from '../shared/artwork/ArtworkImage';
import { ItemActionsContext } from '../shared/items/ItemActions';

export function PhotoTile({ file, size }: { file: RemoteFile; size: number }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { onItemPress } = use(ItemActionsContext);
  const uri = usePhotoThumbnail(file);
  const name = getFileName(file.path);
  function openViewer(): void {
    onItemPress?.();
    navigation.navigate('PhotoViewer', { file, scope: 'timeline' });
  }
  return (
    <Touchable label={name} onPress={openViewer} style={[styles.tile, { width: size }]}>
      <View style={[styles.thumbnail, { height: size }]}>
        <Icon name="image-outline" color="secondaryText" />
        {uri !== null && <ArtworkImage uri={uri} />}
      </View>
      <Text variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { gap: 6 },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
