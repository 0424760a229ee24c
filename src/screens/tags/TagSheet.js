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
import {
  continueRollFrom,
  restoreVoidedTag,
  retag,
  voidTagInHand,
} from '../../store/actions/tags';
import { useUser, useWorkspace } from '../../store/workspace';
import EntryField from './EntryField';
import RollSheet from './RollSheet';
import VoidReasons from './VoidReasons';

// With a saved `item` it retags; otherwise it is about `tag`, the sticker in
// hand. `onUseTag` gets the tag to show now, or null for the roll's next.
const TagSheet = ({ job, visible, item, tag, onUseTag, onClose }) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [over, setOver] = useState(null);
  if (!visible) {
    return null;
  }
  const shipmentId = job.shipment.id;
  const next = nextTag(job, currentRoll(job, user));
  const label = (item ?? tag)?.tagLabel;

  const finish = chosen => {
    setOver(null);
    onUseTag?.(chosen);
    onClose();
  };

  const retagAs = async code => {
    const chosen = await retag(workspace, shipmentId, item.id, code);
    showToast(`${label} is now ${chosen.tagLabel}`);
    finish(chosen);
  };

  const goOnFrom = async code =>
    finish(await continueRollFrom(workspace, shipmentId, code));

  const voidFor = async reason => {
    const id = await voidTagInHand(workspace, shipmentId, tag, reason);
    // The toast lies over the editor's sticker, so it names the next one.
    const saved = await workspace.loadJob(shipmentId);
    const now = nextTag(saved, currentRoll(saved, user));
    showToast(`${label} is void${now ? `. Next is ${now.tagLabel}` : ''}`, {
      action: {
        label: 'Undo',
        onPress: () => restoreVoidedTag(workspace, shipmentId, id),
      },
    });
    finish(null);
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
        onChosen={item ? undefined : () => finish(null)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  roll: { marginTop: 8 },
});

export default TagSheet;
