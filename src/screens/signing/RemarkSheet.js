import { useState } from 'react';
import {
  ChipGroup,
  Notice,
  PillButton,
  Sheet,
  TextField,
} from '../../components';

const usualSide = ({ step, sitting, signings }) => {
  const signer = step === 'sign' && sitting.signers[signings.length];
  const { parties } = sitting;
  const party =
    parties.find(({ side }) => side === signer?.side) ??
    parties.find(({ role }) => role !== 'crew') ??
    parties[0];
  return party.side;
};

// Either party's own words about one line, or about it all when `row` has no item.
const RemarkSheet = ({ row, state, flow, onClose }) => {
  const { parties } = state.sitting;
  const itemId = row.itemId ?? null;
  const savedText = side =>
    state.remarks.find(one => one.side === side && one.itemId === itemId)
      ?.text ?? '';
  const [side, setSide] = useState(usualSide(state));
  // An extra piece or a void tag is no item, so a general remark names it.
  const lead = !itemId && row.name && `${row.tag ?? row.name}: `;
  const [typed, setTyped] = useState(
    lead ? { [side]: `${savedText(side)}\n${lead}`.trimStart() } : {},
  );
  const [error, setError] = useState(null);
  const changed = Object.entries(typed).filter(
    ([by, text]) => text.trim() !== savedText(by),
  );

  const save = async () => {
    try {
      for (const [by, text] of changed) {
        await flow.remark({ side: by, itemId, text });
      }
      onClose();
    } catch (failure) {
      setError(failure.message);
    }
  };

  return (
    <Sheet
      visible
      title={itemId ? `${row.tag} · ${row.name}` : 'General remark'}
      unsaved={changed.length > 0}
      onClose={onClose}
      footer={<PillButton label="Save remark" onPress={save} />}
    >
      <ChipGroup
        label="Who is writing?"
        options={parties.map(one => ({ value: one.side, label: one.name }))}
        value={side}
        onChange={setSide}
      />
      <TextField
        autoFocus
        multiline
        label="In your own words"
        hint="It is printed on the signed paperwork. Empty it to take it back."
        value={typed[side] ?? savedText(side)}
        error={error}
        onChange={text => {
          setError(null);
          setTyped({ ...typed, [side]: text });
        }}
      />
      {state.signings.length > 0 && (
        <Notice
          tone="warning"
          message={`${state.signings[0].signerName} will have to sign again, since a remark changes the paperwork.`}
        />
      )}
    </Sheet>
  );
};

export default RemarkSheet;
