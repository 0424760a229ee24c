import { useState } from 'react';
import { IconButton, ScannerModal, TextField } from '../../components';
import { withName } from '../../domain/inventory/volume';

const number = { inline: true, kind: 'number' };

// `isSpecial` fields show only on the items that they apply to. The card itself
// shows the values of those that are `isOnCard`.
const fields = [
  { name: 'name', label: 'Name', isOnCard: true },
  { name: 'quantity', label: 'How many', isOnCard: true, ...number },
  { name: 'cubicFeet', label: 'Cubic feet', isOnCard: true, ...number },
  { name: 'contents', label: 'Contents' },
  { name: 'makeModel', label: 'Make and model', inline: true, kind: 'name' },
  { name: 'serial', label: 'Serial', inline: true, kind: 'code' },
  {
    name: 'caliber',
    label: 'Caliber',
    isSpecial: true,
    inline: true,
    kind: 'plain',
  },
  { name: 'odometer', label: 'Odometer, miles', isSpecial: true, ...number },
  { name: 'keyCount', label: 'Keys handed over', isSpecial: true, ...number },
  {
    name: 'proGearPounds',
    label: 'Weight, pounds',
    isSpecial: true,
    ...number,
  },
  {
    name: 'declaredValue',
    label: 'Declared value, $',
    isSpecial: true,
    ...number,
  },
  { name: 'barcode', label: 'Barcode', inline: true, kind: 'plain' },
  { name: 'notes', label: 'Notes', multiline: true },
];

// A field shows when it has a value or an error, when it is `asked` of this item,
// or when `showsAll`. Once shown it stays, so emptying it keeps the focus.
const ItemDetails = ({ form, catalog, change, error, asked, showsAll }) => {
  const [scanning, setScanning] = useState(false);
  const [touched, setTouched] = useState([]);

  const hasValue = name => (form[name] ?? '') !== '';
  const isShown = ({ name, isSpecial, isOnCard }) => {
    const isContents = name === 'contents';
    return (
      asked.includes(name) ||
      touched.includes(name) ||
      (showsAll && !isSpecial && !(isContents && !form.carton)) ||
      (hasValue(name) &&
        (error?.field === name || !(isOnCard || (isContents && form.carton))))
    );
  };

  const type = (name, text) => {
    setTouched(names => (names.includes(name) ? names : [...names, name]));
    change(
      name === 'name'
        ? now => withName(now, text, catalog)
        : { [name]: name === 'barcode' ? text || null : text },
    );
  };

  const scanSerial = (
    <IconButton
      icon="barcode-scan"
      label="Scan the serial"
      onPress={() => setScanning(true)}
    />
  );

  return (
    <>
      {fields
        .filter(isShown)
        .map(({ name, label, inline, kind, multiline }) => (
          <TextField
            key={name}
            {...{ label, inline, kind, multiline }}
            value={form[name]}
            error={error?.field === name ? error.message : undefined}
            right={name === 'serial' && scanSerial}
            onChange={text => type(name, text)}
          />
        ))}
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

export default ItemDetails;
