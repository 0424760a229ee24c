import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { phrase } from '../../domain/documents/phrase';
import { colors, space } from '../../theme';
import PhotoStrip from '../damage/PhotoStrip';

const PHOTO_SIDE = 56;

const chooseVariant = ({ isQuiet, isStrong }) => {
  if (isQuiet) {
    return 'label';
  }
  return isStrong ? 'strong' : 'body';
};

// A photo that the signed text calls unseen stays so, even if it has since come.
const ReviewBlock = ({ block, review, say }) => (
  <View>
    {block.label ? (
      <AppText variant="labelStrong">{block.label}</AppText>
    ) : null}
    {block.lines.map((line, at) => {
      const { text, isQuiet, photos = [] } = line;
      const seen = photos.filter(
        ({ id }) => !review.unseenPhotoIds.includes(id),
      );
      return (
        <Fragment key={at}>
          {text ? (
            <AppText
              variant={chooseVariant(line)}
              color={block.isFinding && !isQuiet ? colors.warning : undefined}
            >
              {text}
            </AppText>
          ) : null}
          {seen.length > 0 && (
            <View style={styles.photos}>
              <PhotoStrip photos={seen} side={PHOTO_SIDE} />
            </View>
          )}
          {seen.length < photos.length && (
            <AppText variant="label">{say(phrase('photoUnseen'))}</AppText>
          )}
        </Fragment>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  photos: { paddingVertical: space.xs },
});

export default ReviewBlock;
