import { useState } from 'react';
import {
  LinkButton,
  ListRow,
  PillButton,
  SearchField,
  Sheet,
  TextField,
} from '../../components';
import { findUndeclaredLines } from '../../domain/documents/declaredValues';
import { asItemName, asRoom, phrase } from '../../domain/documents/phrase';
import SignAgainNotice from './SignAgainNotice';
import useErrorText from './useErrorText';

// The customer's value for a line. With no line, she first picks one.
const ValueSheet = ({ line: given, reading, onClose }) => {
  const { review, flow, say } = reading;
  const describeError = useErrorText();
  const [line, setLine] = useState(given);
  const [query, setQuery] = useState('');
  const [typed, setTyped] = useState(String(given.declaredValue ?? ''));
  const [error, setError] = useState(null);
  const words = key => say(phrase(key));

  const declare = async amount => {
    try {
      await flow.declareValue(line.id, amount);
      onClose();
    } catch (failure) {
      setError(
        failure.field ? words('fix.declaredValue') : describeError(failure),
      );
    }
  };

  const save = () => declare(typed);

  if (!line.id) {
    return (
      <Sheet visible title={words('value.declareAnother')} onClose={onClose}>
        <SearchField
          label={words('value.find')}
          value={query}
          onChange={setQuery}
        />
        {findUndeclaredLines(review.lines, query, say).map(choice => (
          <ListRow
            key={choice.id}
            title={`${choice.tag} · ${say(asItemName(choice.name))}`}
            subtitle={say(asRoom(choice.room))}
            onPress={() => setLine(choice)}
          />
        ))}
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={`${line.tag} · ${say(asItemName(line.name))}`}
      onClose={onClose}
      footer={<PillButton label={words('value.save')} onPress={save} />}
    >
      <TextField
        autoFocus
        kind="number"
        label={words('value.amount')}
        hint={words('value.hint')}
        value={typed}
        error={error}
        onChange={text => {
          setError(null);
          setTyped(text);
        }}
        onSubmit={save}
      />
      {line.highValue && (
        <LinkButton
          icon="close"
          label={words('value.withdraw')}
          onPress={() => declare(null)}
        />
      )}
      <SignAgainNotice reading={reading} />
    </Sheet>
  );
};

export default ValueSheet;
