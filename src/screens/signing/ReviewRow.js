import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, LinkButton, Row } from '../../components';
import { colors, size, space } from '../../theme';
import PhotoStrip from '../damage/PhotoStrip';
import ItemTag from './ItemTag';
import RemarkLine from './RemarkLine';

const PHOTO_SIDE = 56;

// `brief` leaves out the photos and the earlier damage.
const ReviewRow = ({ job, row, state, brief, onRemark, style }) => {
  const remarks = state.remarks.filter(
    remark => row.itemId && remark.itemId === row.itemId,
  );
  const ask = row.isAbsent ? 'Add a remark' : 'I disagree';
  const strip = photos =>
    !brief &&
    photos?.length > 0 && <PhotoStrip photos={photos} side={PHOTO_SIDE} />;
  const notes = (brief ? row.notes?.slice(0, 1) : row.notes) ?? [];
  const hasMore =
    remarks.length > 0 || Boolean(!brief && (row.notes || row.photos));

  return (
    <View style={style}>
      <Row>
        {row.tag !== undefined && (
          <ItemTag
            job={job}
            itemId={row.itemId}
            tag={row.tag}
            voided={row.isVoid}
          />
        )}
        <View style={styles.words}>
          <AppText variant="strong">{row.name}</AppText>
          {brief ? (
            <AppText variant="label" numberOfLines={2}>
              {notes[0]?.text ?? row.details}
            </AppText>
          ) : (
            Boolean(row.details) && (
              <AppText variant="label">{row.details}</AppText>
            )
          )}
        </View>
        {row.itemId && onRemark && (
          <LinkButton
            label={remarks.length > 0 ? 'Edit remark' : ask}
            aria-label={`${remarks.length > 0 ? 'Edit remark' : ask}: ${row.tag}`}
            style={styles.ask}
            onPress={() => onRemark(row)}
          />
        )}
      </Row>
      {hasMore && (
        <View style={[styles.more, row.tag !== undefined && styles.underName]}>
          {strip(row.photos)}
          {!brief &&
            notes.map(({ text, photos }, at) => (
              <Fragment key={at}>
                <AppText color={colors.warning}>{text}</AppText>
                {strip(photos)}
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
  more: { gap: space.xs, paddingBottom: space.xs },
  underName: { paddingLeft: size.target + space.sm },
  words: { flex: 1 },
  ask: { maxWidth: '36%' },
});

export default ReviewRow;
