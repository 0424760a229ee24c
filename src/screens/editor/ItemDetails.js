import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, ScannerModal, TextField } from '../../components';

// A field shows when it has a value or an error, when the catalogue asks for
// it, or when `showsAll`. Once shown it stays, so emptying it keeps the focus.
const ItemDetails = ({ form, change, error, showsAll, asksSerial }) => {
  const [scanning, setScanning] = useState(false);
  const [touched, setTouched] = useState([]);

  const isAsked = name =>
    showsAll ||
    touched.includes(name) ||
    (error?.field === name && form[name] !== '');
  const isShown = name => isAsked(name) || Boolean(form[name]);
  const field = (name, read = text => text) => ({
    value: form[name],
    error: error?.field === name ? error.message : undefined,
    onChange: text => {
      setTouched(names => (names.includes(name) ? names : [...names, name]));
      change({ [name]: read(text) });
    },
  });

  return (
    <>
      {(isAsked('name') || isAsked('quantity')) && (
        <Row top>
          <TextField label="Name" style={styles.name} {...field('name')} />
          <TextField
            label="How many"
            kind="number"
            style={styles.quantity}
            {...field('quantity')}
          />
        </Row>
      )}
      {(form.carton ? isAsked('contents') : Boolean(form.contents)) && (
        <TextField label="Contents" {...field('contents')} />
      )}
      {(asksSerial || isShown('makeModel')) && (
        <TextField
          inline
          label="Make and model"
          kind="name"
          {...field('makeModel')}
        />
      )}
      {(asksSerial || isShown('serial')) && (
        <TextField
          inline
          label="Serial"
          kind="code"
          right={
            <IconButton
              icon="barcode-scan"
              label="Scan the serial"
              onPress={() => setScanning(true)}
            />
          }
          {...field('serial')}
        />
      )}
      {isShown('barcode') && (
        <TextField
          inline
          label="Barcode"
          kind="plain"
          {...field('barcode', text => text || null)}
        />
      )}
      {isShown('notes') && (
        <TextField multiline label="Notes" {...field('notes')} />
      )}
      <ScannerModal
        visible={scanning}
        title="Scan the serial"
        caption="Point at the serial number’s barcode"
        manualLabel="Serial number"
        onCode={serial => change({ serial })}
        onClose={() => setScanning(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  name: { flex: 2 },
  quantity: { flex: 1, minWidth: 96 },
});

export default ItemDetails;
