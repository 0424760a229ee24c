import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  ConfirmDialog,
  IconButton,
  Row,
  Screen,
} from '../../components';
import {
  inLanguage,
  useShownLanguage,
  useTranslator,
} from '../../components/language';
import { useDirectory } from '../../store/workspace';
import { formatDateTime } from '../../utils/dates';
import ZoomablePhoto from './ZoomablePhoto';

const CLOSE_UP = 2.5;

const PhotoViewer = ({ photos, startAt = 0, onClose, onRemove }) => {
  const t = useTranslator();
  const language = useShownLanguage();
  const directory = useDirectory();
  const [wantedAt, setAt] = useState(startAt);
  const [zoom, setZoom] = useState(1);
  const [asking, setAsking] = useState(false);
  const at = Math.min(wantedAt, photos.length - 1);
  const photo = photos[at];

  const turn = step => {
    if (photos[at + step]) {
      setZoom(1);
      setAt(at + step);
    }
  };
  const toggleZoom = () => setZoom(zoom > 1 ? 1 : CLOSE_UP);
  const origin = [
    photo.source === 'camera' ? t('Taken') : t('Added from the gallery'),
    inLanguage(language, () => formatDateTime(photo.takenAt)),
    directory.get('crew', photo.createdBy)?.name,
  ];

  return (
    <Screen
      title={t('Photo {number} of {count}', {
        number: at + 1,
        count: photos.length,
      })}
      scroll={false}
      onBack={onClose}
      actions={[
        {
          icon: zoom > 1 ? 'magnify-minus-outline' : 'magnify-plus-outline',
          label: zoom > 1 ? t('Zoom out') : t('Zoom in'),
          onPress: toggleZoom,
        },
        onRemove && {
          icon: 'delete-outline',
          label: t('Remove photo'),
          onPress: () => setAsking(true),
        },
      ]}
      footer={
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('Previous photo')}
            disabled={at === 0}
            onPress={() => turn(-1)}
          />
          <AppText variant="label" center style={styles.origin}>
            {origin.filter(Boolean).join(' · ')}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('Next photo')}
            disabled={at === photos.length - 1}
            onPress={() => turn(1)}
          />
        </Row>
      }
    >
      <ZoomablePhoto
        key={photo.id}
        photoId={photo.id}
        zoom={zoom}
        onZoom={setZoom}
        onToggleZoom={toggleZoom}
        onSwipe={turn}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={t('Remove this photo?')}
        confirmLabel={t('Remove')}
        onConfirm={() => onRemove(photo)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  origin: { flex: 1 },
});

export default PhotoViewer;
