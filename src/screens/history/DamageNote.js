import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components';
import { damageShorthand, translateDamage } from '../../domain/damage';
import { listPhotos } from '../../domain/inventory/photos';
import { size } from '../../theme';
import PhotoStrip from '../damage/PhotoStrip';

// A damage to read, with photos that open.
const DamageNote = ({ job, damage, caption }) => {
  const words = translateDamage(damage);
  const photos = listPhotos(job, damage.id);
  const details = [caption, damageShorthand(damage), words && damage.note]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row wrap>
      <View style={styles.words}>
        <AppText variant="strong">{words || damage.note}</AppText>
        {details ? <AppText variant="label">{details}</AppText> : null}
      </View>
      {photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip photos={photos} side={size.target} />
        </View>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  photos: { maxWidth: '100%' },
});

export default DamageNote;
