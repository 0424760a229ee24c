import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  LinkButton,
  Row,
  ScannerModal,
  TagSticker,
  Touchable,
} from '../../components';
import { tagsNeeded } from '../../domain/inventory/itemForm';
import { barcodeForItem, findNeighbours } from '../../domain/inventory/items';
import { t } from '../../domain/language';
import { fieldsOfCode } from '../../store/actions/items';
import { useUser, useWorkspace } from '../../store/workspace';
import { colors, size, space } from '../../theme';
import TagSheet from '../tags/TagSheet';
import LinesSheet from './LinesSheet';

const TagPager = ({
  job,
  item,
  tag,
  form,
  change,
  onTurn,
  onNeedsRoll,
  onReport,
}) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [over, setOver] = useState(null);
  const close = () => setOver(null);
  const more = tagsNeeded(form) - 1;
  const sticker = more > 0 ? `${tag?.tagLabel} +${more}` : tag?.tagLabel;

  // Sorting waits for the tap when adding, so that a save costs no more late in a job.
  const hasPrevious = useMemo(
    () =>
      item
        ? Boolean(findNeighbours(job, item.id).previous)
        : job.contents.count('items') > 0,
    [job, item],
  );
  const turn = way => {
    const last = !item && job.contents.get('items', form.last?.itemId);
    onTurn(last && !last.deleted ? last : findNeighbours(job, item?.id)[way]);
  };

  const takeCode = async code =>
    change(
      item
        ? { barcode: barcodeForItem(job, user, item.id, code) }
        : await fieldsOfCode(workspace, job.shipment.id, code),
    );

  return (
    <Card flush>
      <Row spread gap={0} style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label={t('Previous item')}
          disabled={!hasPrevious}
          onPress={() => turn('previous')}
        />
        <Row gap={space.xs} style={styles.middle}>
          {item ? (
            <View style={styles.lines} />
          ) : (
            <View>
              <AppText
                variant="label"
                center
                maxFontSizeMultiplier={1.2}
                style={styles.caption}
              >
                {t('Tags')}
              </AppText>
              <Touchable
                label={t('Tagged lines: ×{lines}', { lines: form.lines })}
                style={styles.lines}
                onPress={() => setOver('lines')}
              >
                <AppText variant="strong" color={colors.navy}>
                  ×{form.lines}
                </AppText>
              </Touchable>
            </View>
          )}
          {tag ? (
            <Touchable
              label={t('Tag {tag}', { tag: sticker })}
              style={styles.sticker}
              onPress={() => setOver('tag')}
            >
              <TagSticker
                large
                label={sticker}
                colour={job.directory.get('tagRolls', tag.tagRollId)?.colour}
              />
            </Touchable>
          ) : (
            <LinkButton label={t('Choose a roll')} onPress={onNeedsRoll} />
          )}
          <IconButton
            icon="barcode-scan"
            label={t('Scan a tag or barcode')}
            onPress={() => setOver('scanner')}
          />
        </Row>
        <IconButton
          icon="chevron-right"
          label={t('Next item')}
          disabled={!item}
          onPress={() => turn('next')}
        />
      </Row>
      <LinesSheet
        visible={over === 'lines'}
        value={form.lines}
        onChange={lines => change({ lines })}
        onClose={close}
      />
      <TagSheet
        job={job}
        visible={over === 'tag'}
        item={item}
        tag={tag}
        onHold={item ? undefined : change}
        onReport={onReport}
        onClose={close}
      />
      <ScannerModal
        visible={over === 'scanner'}
        caption={t('Point at the sticker, or at any barcode on the piece')}
        onCode={takeCode}
        onClose={close}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  pager: { paddingVertical: space.xs },
  middle: { flexShrink: 1 },
  lines: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
  },
  caption: { position: 'absolute', top: space.xs, left: 0, right: 0 },
  sticker: { flexShrink: 1, justifyContent: 'center' },
});

export default TagPager;
