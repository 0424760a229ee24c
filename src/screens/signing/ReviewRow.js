import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, LinkButton, Row } from '../../components';
import { colors, size, space } from '../../theme';
import PhotoStrip from '../damage/PhotoStrip';
import ItemTag from './ItemTag';
import RemarkLine from './RemarkLine';

const PHOTO_SIDE = 56;

const askOf = (row, remarks) => {
  if (remarks.length > 0) {
    return 'Edit remark';
  }
  return row.isAbsent || row.isVoid ? 'Add a remark' : 'I disagree';
};

// `brief` leaves out the photos and all but the first note.
const ReviewRow = ({ job, row, state, brief, onRemark, style }) => {
  const { itemId, tag, name, details } = row;
  const remarks = state.remarks.filter(one => itemId && one.itemId === itemId);
  const ask = askOf(row, remarks);
  const [first, ...others] = row.notes ?? [];
  const leadsWithNote = first !== undefined && (brief || !details);
  const below = [
    { photos: row.photos },
    leadsWithNote ? { photos: first.photos } : first,
    ...others,
  ].filter(note => !brief && (note?.text || note?.photos?.length > 0));

  return (
    <View style={style}>
      <Row>
        {tag !== undefined && (
          <ItemTag job={job} itemId={itemId} tag={tag} voided={row.isVoid} />
        )}
        <View style={styles.words}>
          <AppText variant="strong">{name}</AppText>
          <AppText
            variant={leadsWithNote && !brief ? 'body' : 'label'}
            color={leadsWithNote ? colors.warning : colors.muted}
            numberOfLines={brief ? 2 : undefined}
          >
            {leadsWithNote ? first.text : details}
          </AppText>
        </View>
        <LinkButton
          maxFontSizeMultiplier={1.3}
          label={ask}
          aria-label={`${ask}: ${tag ?? name}`}
          style={styles.ask}
          onPress={() => onRemark(row)}
        />
      </Row>
      {below.length + remarks.length > 0 && (
        <View style={styles.more}>
          {below.map(({ text, photos }, at) => (
            <Fragment key={at}>
              {text ? <AppText color={colors.warning}>{text}</AppText> : null}
              {photos?.length > 0 && (
                <PhotoStrip photos={photos} side={PHOTO_SIDE} />
              )}
            </Fragment>
          ))}
          {remarks.map(remark => (
            <RemarkLine
              key={remark.side}
              remark={remark}
              parties={state.sitting.parties}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
  ask: { maxWidth: '36%' },
  more: {
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: size.target + space.sm,
  },
});

export default ReviewRow;
