import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  IconButton,
  PillButton,
  Row,
  ScannerModal,
  SectionHeading,
  Sheet,
  showToast,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { currentRoll, nextTag } from '../../domain/tags/rolls';
import { holdTypedTag } from '../../domain/tags/scan';
import { listFormerTags } from '../../domain/tags/voids';
import {
  restoreVoidedTag,
  retag,
  voidTagInHand,
} from '../../store/actions/tags';
import { useUser, useWorkspace } from '../../store/workspace';
import EntryField from './EntryField';
import RollSheet from './RollSheet';
import VoidReasons from './VoidReasons';

const showAsToast = ({ message, undo }) =>
  showToast(message, { action: { label: t('Undo'), onPress: undo } });

// With a saved `item` it retags; otherwise it is about `tag`, the sticker in
// hand, and `onHold` gets the item form's new `{ tag, strayTag }`. `onReport`
// gets `{ message, undo }` for what was saved.
const TagSheet = ({
  job,
  visible,
  item,
  tag,
  onHold,
  onReport = showAsToast,
  onClose,
}) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [over, setOver] = useState(null);
  if (!visible) {
    return null;
  }
  const shipmentId = job.shipment.id;
  const next = nextTag(job, currentRoll(job, user));
  const label = (item ?? tag)?.tagLabel;

  const [former] = item ? listFormerTags(job, item) : [];

  const finish = (held = { tag: null }) => {
    setOver(null);
    onHold?.(held);
    onClose();
  };

  const retagAs = async code => {
    const { tagLabel, undo } = await retag(
      workspace,
      shipmentId,
      item.id,
      code,
    );
    onReport({
      message: t('{former} is now {tag}', { former: label, tag: tagLabel }),
      undo,
    });
    finish();
  };

  const goOnFrom = code => finish(holdTypedTag(job, user, code));

  const voidFor = async reason => {
    const { voidId, rollPlaces } = await voidTagInHand(
      workspace,
      shipmentId,
      tag,
      reason,
    );
    const saved = await workspace.loadJob(shipmentId);
    const now = nextTag(saved, currentRoll(saved, user));
    onReport({
      message: now
        ? t('{tag} is void. Next is {next}', { tag: label, next: now.tagLabel })
        : t('{tag} is void', { tag: label }),
      undo: () => restoreVoidedTag(workspace, shipmentId, voidId, rollPlaces),
    });
    finish();
  };

  const enterCode = item ? retagAs : goOnFrom;
  const title = t(item ? 'Retag {tag}' : 'Tag {tag}', {
    tag: label ?? '',
  }).trim();

  return (
    <Sheet visible title={title} onClose={onClose}>
      {item && (
        <AppText>
          {t('{name} gets a new sticker. {tag} stays on its record.', {
            name: translateItemName(item.name),
            tag: label,
          })}
        </AppText>
      )}
      {item && next && (
        <PillButton
          label={t('Retag as {tag}', { tag: next.tagLabel })}
          onPress={() => retagAs(next.tagLabel)}
        />
      )}
      {former && (
        <PillButton
          variant="outline"
          label={t('Go back to {tag}', { tag: former.tagLabel })}
          onPress={() => retagAs(former.tagLabel)}
        />
      )}
      <SectionHeading
        title={item ? t('Use another number') : t('Holding another number?')}
      />
      <Row top>
        <EntryField
          label={t('Tag number')}
          kind="code"
          button={item ? t('Retag') : t('Continue')}
          onEnter={enterCode}
          style={styles.field}
        />
        <IconButton
          icon="barcode-scan"
          label={t('Scan the sticker')}
          onPress={() => setOver('scanner')}
        />
      </Row>
      {!item && tag && (
        <>
          <SectionHeading title={t('Void {tags}', { tags: label })} />
          <VoidReasons onVoid={voidFor} />
        </>
      )}
      {!(item && next) && (
        <PillButton
          variant="outline"
          label={next ? t('Change roll') : t('Choose a roll')}
          onPress={() => setOver('rolls')}
          style={styles.roll}
        />
      )}
      <ScannerModal
        visible={over === 'scanner'}
        caption={t('Point at the sticker')}
        onCode={enterCode}
        onClose={() => setOver(null)}
      />
      <RollSheet
        job={job}
        visible={over === 'rolls'}
        onClose={() => setOver(null)}
        onChosen={item ? undefined : () => finish()}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  roll: { marginTop: 8 },
});

export default TagSheet;
