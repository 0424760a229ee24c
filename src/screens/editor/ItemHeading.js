import { StyleSheet, View } from 'react-native';
import { AppText, LinkButton, Row, Stepper } from '../../components';
import {
  translateContents,
  translateItemName,
} from '../../domain/catalog/translate';
import { findLastKind } from '../../domain/inventory/sameAgain';
import { describeVolume } from '../../domain/inventory/wording';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import { colors } from '../../theme';

const describeLast = kind =>
  kind &&
  t('Last: {item}', {
    item: [translateItemName(kind.name), translateContents(kind.contents)]
      .filter(Boolean)
      .join(' · '),
  });

const describePart = ({ partNo, partCount }, { allParts }) =>
  allParts.length > 0
    ? t('All {partCount} pieces change', { partCount })
    : t('Piece {partNo} of {partCount}', { partNo, partCount });

const ItemHeading = ({ job, form, item, change, onEditVolume }) => {
  const caption = form.name
    ? item?.partNo && describePart(item, form)
    : describeLast(findLastKind(job, form));
  const volume = describeVolume(form);

  return (
    <Row spread>
      <View style={styles.name}>
        <View aria-live="polite">
          <AppText
            variant="strong"
            color={form.name ? colors.text : colors.muted}
          >
            {translateItemName(form.name) || t('Not picked yet')}
          </AppText>
          {caption ? (
            <AppText variant="label" numberOfLines={1}>
              {caption}
            </AppText>
          ) : null}
        </View>
        {form.name ? (
          <LinkButton
            label={volume}
            aria-label={t('{volume}. Change the volume', { volume })}
            onPress={onEditVolume}
            style={styles.volume}
          />
        ) : null}
      </View>
      <View style={styles.quantity}>
        {' '}
        <AppText variant="label" center>
          {t('Quantity on one tag')}
        </AppText>
        <Stepper
          label={t('Quantity')}
          max={limits.quantity}
          value={Number(form.quantity) || 1}
          onChange={quantity => change({ quantity })}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
  quantity: { alignItems: 'center', maxWidth: '50%' },
  volume: { alignSelf: 'flex-start' },
});

export default ItemHeading;
