import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { usePhotoUri } from '../../store/photos';
import { colors, radius } from '../../theme';

const PhotoThumbnail = ({ photoId, side }) => {
  const uri = usePhotoUri(photoId, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" color={colors.muted} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
});

export default PhotoThumbnail;
