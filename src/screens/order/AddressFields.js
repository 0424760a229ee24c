import { useState } from 'react';
import { TextField } from '../../components';
import { t } from '../../domain/language';
import { cityOf } from '../../domain/orders/addresses';
import { correctionStillHolds } from '../../domain/orders/correctedCity';

// The city follows the address until the user corrects it. The correction is
// remembered with its address, so it returns if that is edited and put back.
const AddressFields = ({ form, label, cityLabel, address, city }) => {
  const cityField = form.field(city);
  const typed = form.values[address];
  const [correction, setCorrection] = useState(
    cityField.value === '' ? null : { city: cityField.value, address: typed },
  );
  const holdsFor = text =>
    correction !== null &&
    correctionStillHolds(correction.city, correction.address, text);
  const isCorrected =
    cityField.value !== '' ||
    (correction?.city === '' && correction.address === typed);

  return (
    <>
      <TextField
        label={label}
        kind="name"
        placeholder={t('Street, city, state and ZIP')}
        {...form.field(address)}
        onChange={text =>
          form.setValues({
            [address]: text,
            [city]: holdsFor(text) ? correction.city : '',
          })
        }
      />
      {typed.trim() !== '' && (
        <TextField
          inline
          label={t('City')}
          aria-label={cityLabel}
          kind="name"
          {...cityField}
          value={isCorrected ? cityField.value : cityOf(typed)}
          onChange={text => {
            setCorrection({ city: text, address: typed });
            cityField.onChange(text);
          }}
        />
      )}
    </>
  );
};

export default AddressFields;
