import { LinkButton } from '../../components';
import { t } from '../../domain/language';
import { fieldsOfCode } from '../../store/actions/items';
import { useWorkspace } from '../../store/workspace';
import RollSheet from '../tags/RollSheet';

// Asks for a roll when there is none, when it is too short, or when the sticker
// in hand is on none of the job's rolls.
const EditorRollSheet = ({ job, strayTag, change, visible, onClose }) => {
  const workspace = useWorkspace();
  if (!strayTag) {
    return <RollSheet isShort job={job} visible={visible} onClose={onClose} />;
  }
  const drop = more => {
    change({ strayTag: null, ...more });
    onClose();
  };
  return (
    <RollSheet
      key={strayTag.code}
      visible
      job={job}
      strayTag={strayTag}
      onClose={() => drop()}
      onChosen={async () =>
        change(
          await fieldsOfCode(workspace, job.shipment.id, strayTag.tagLabel),
        )
      }
    >
      <LinkButton
        icon="barcode"
        label={t('It is a barcode, not a tag')}
        onPress={() => drop({ barcode: strayTag.code })}
      />
    </RollSheet>
  );
};

export default EditorRollSheet;
