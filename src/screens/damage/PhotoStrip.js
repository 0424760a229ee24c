import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Overlay, Row, Tile, Touchable } from '../../components';
import { useTranslator } from '../../components/language';
import AbsentPhotoNote from './AbsentPhotoNote';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

const SIDE = 68;

// Without `onTake` and `onRemove` it only shows the photos.
const PhotoStrip = ({ photos, side = SIDE, onTake, onRemove }) => {
  const t = useTranslator();
  const [openAt, setOpenAt] = useState(null);
  const close = () => setOpenAt(null);
  return (
    <Row wrap gap={6}>
      {photos.map((photo, at) => (
        <Touchable
          key={photo.id}
          label={t('Photo {number} of {count}', {
            number: at + 1,
            count: photos.length,
          })}
          onPress={() => setOpenAt(at)}
        >
          <PhotoThumbnail photoId={photo.id} side={side} />
        </Touchable>
      ))}
      {onTake && (
        <>
          <Tile
            label={t('Camera')}
            icon="camera-outline"
            style={styles.source}
            onPress={() => onTake('camera')}
          />
          <Tile
            label={t('Gallery')}
            icon="image-outline"
            style={styles.source}
            onPress={() => onTake('gallery')}
          />
        </>
      )}
      {photos.length > 0 && <AbsentPhotoNote photos={photos} />}
      {openAt !== null && photos.length > 0 && (
        <Overlay label={t('Photos')} onClose={close}>
          <PhotoViewer
            photos={photos}
            startAt={openAt}
            onClose={close}
            onRemove={
              onRemove &&
              (photo => {
                close();
                return onRemove(photo);
              })
            }
          />
        </Overlay>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  source: { flex: 0, flexBasis: 'auto', minWidth: SIDE + 4 },
});

export default PhotoStrip;
