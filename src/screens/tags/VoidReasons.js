import { useState } from 'react';
import { Chip, Row } from '../../components';
import { t } from '../../domain/language';
import { translateVoidReason, voidReasons } from '../../domain/tags/translate';
import EntryField from './EntryField';

const VoidReasons = ({ onVoid }) => {
  const [typing, setTyping] = useState(false);
  return (
    <>
      <Row wrap gap={6}>
        {voidReasons.map(reason => (
          <Chip
            key={reason}
            label={translateVoidReason(reason)}
            onPress={() => onVoid(reason)}
          />
        ))}
        <Chip
          label={t('Other…')}
          selected={typing}
          onPress={() => setTyping(!typing)}
        />
      </Row>
      {typing && (
        <EntryField
          label={t('Reason')}
          button={t('Void')}
          autoFocus
          onEnter={onVoid}
        />
      )}
    </>
  );
};

export default VoidReasons;
