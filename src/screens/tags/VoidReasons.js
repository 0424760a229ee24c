import { useState } from 'react';
import { Chip, Row } from '../../components';
import { voidReasons } from '../../domain/tags/translate';
import EntryField from './EntryField';

const VoidReasons = ({ onVoid }) => {
  const [typing, setTyping] = useState(false);
  return (
    <>
      <Row wrap gap={6}>
        {voidReasons.map(reason => (
          <Chip key={reason} label={reason} onPress={() => onVoid(reason)} />
        ))}
        <Chip
          label="Other…"
          selected={typing}
          onPress={() => setTyping(!typing)}
        />
      </Row>
      {typing && (
        <EntryField label="Reason" button="Void" autoFocus onEnter={onVoid} />
      )}
    </>
  );
};

export default VoidReasons;
