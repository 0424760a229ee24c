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
  showToast(message, { action: { label: 'Undo', onPress: undo } });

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
    onReport({ message: `${label} is now ${tagLabel}`, undo });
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
        ? `${label} is void. Next is ${now.tagLabel}`
        : `${label} is void`,
      undo: () => restoreVoidedTag(workspace, shipmentId, voidId, rollPlaces),
    });
    finish();
  };

  const enterCode = item ? retagAs : goOnFrom;
  const title = [item ? 'Retag' : 'Tag', label].filter(Boolean).join(' ');

  return (
    <Sheet visible title={title} onClose={onClose}>
      {item && (
        <AppText>{`${item.name} gets a new sticker. ${label} stays on its record.`}</AppText>
      )}
      {item && next && (
        <PillButton
          label={`Retag as ${next.tagLabel}`}
          onPress={() => retagAs(next.tagLabel)}
        />
      )}
      {former && (
        <PillButton
          variant="outline"
          label={`Go back to ${former.tagLabel}`}
          onPress={() => retagAs(former.tagLabel)}
        />
      )}
      <SectionHeading
        title={item ? 'Use another number' : 'Holding another number?'}
      />
      <Row top>
        <EntryField
          label="Tag number"
          kind="code"
          button={item ? 'Retag' : 'Continue'}
          onEnter={enterCode}
          style={styles.field}
        />
        <IconButton
          icon="barcode-scan"
          label="Scan the sticker"
          onPress={() => setOver('scanner')}
        />
      </Row>
      {!item && tag && (
        <>
          <SectionHeading title={`Void ${label}`} />
          <VoidReasons onVoid={voidFor} />
        </>
      )}
      {!(item && next) && (
        <PillButton
          variant="outline"
          label={next ? 'Change roll' : 'Choose a roll'}
          onPress={() => setOver('rolls')}
          style={styles.roll}
        />
      )}
      <ScannerModal
        visible={over === 'scanner'}
        caption="Point at the sticker"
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
