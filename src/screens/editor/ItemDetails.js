import { useState } from 'react';
import { IconButton, ScannerModal, TextField } from '../../components';
import {
  translateContents,
  translateItemName,
} from '../../domain/catalog/translate';
import { withName } from '../../domain/inventory/volume';
import { english, t } from '../../domain/language';

const number = { inline: true, kind: 'number' };

// `isSpecial` fields show only on the items that they apply to. The card itself
// shows the values of those that are `isOnCard`.
const fields = [
  { name: 'name', label: english('Name'), isOnCard: true },
  { name: 'quantity', label: english('How many'), isOnCard: true, ...number },
  {
    name: 'cubicFeet',
    label: english('Cubic feet'),
    isOnCard: true,
    ...number,
  },
  { name: 'contents', label: english('Contents') },
  {
    name: 'makeModel',
    label: english('Make and model'),
    inline: true,
    kind: 'name',
  },
  { name: 'serial', label: english('Serial'), inline: true, kind: 'code' },
  {
    name: 'caliber',
    label: english('Caliber'),
    isSpecial: true,
    inline: true,
    kind: 'plain',
  },
  {
    name: 'odometer',
    label: english('Odometer, miles'),
    isSpecial: true,
    ...number,
  },
  {
    name: 'keyCount',
    label: english('Keys handed over'),
    isSpecial: true,
    ...number,
  },
  {
    name: 'proGearPounds',
    label: english('Weight, pounds'),
    isSpecial: true,
    ...number,
  },
  {
    name: 'declaredValue',
    label: english('Declared value, $'),
    isSpecial: true,
    ...number,
  },
  { name: 'barcode', label: english('Barcode'), inline: true, kind: 'plain' },
  { name: 'notes', label: english('Notes'), multiline: true },
];

const translators = { name: translateItemName, contents: translateContents };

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

  // What is being typed is the user's own, and must not change under the cursor.
  const showValue = name =>
    touched.includes(name) || !translators[name]
      ? form[name]
      : translators[name](form[name]);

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
      label={t('Scan the serial')}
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
            {...{ inline, kind, multiline }}
            label={t(label)}
            value={showValue(name)}
            error={error?.field === name ? error.message : undefined}
            right={name === 'serial' && scanSerial}
            onChange={text => type(name, text)}
          />
        ))}
      <ScannerModal
        visible={scanning}
        title={t('Scan the serial')}
        caption={t('Point at the serial number’s barcode')}
        manualLabel={t('Serial number')}
        onCode={serial => change({ serial })}
        onClose={() => setScanning(false)}
      />
    </>
  );
};

export default ItemDetails;
