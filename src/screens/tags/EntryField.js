import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { errorMessage, LinkButton, TextField } from '../../components';
import { space } from '../../theme';

// One field with its own button. What `onEnter` throws shows under the field.
const EntryField = ({ initial = '', button, onEnter, ...field }) => {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState();

  const enter = async () => {
    try {
      await onEnter(value);
      setValue(initial);
    } catch (thrown) {
      setError(errorMessage(thrown));
    }
  };

  return (
    <TextField
      value={value}
      error={error}
      enterKeyHint="done"
      onChange={text => {
        setValue(text);
        setError(undefined);
      }}
      onSubmit={enter}
      right={
        <LinkButton label={button} onPress={enter} style={styles.button} />
      }
      {...field}
    />
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.md },
});

export default EntryField;
