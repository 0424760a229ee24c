import { useState } from 'react';
import { TextField } from '../../components';
import { cityOf } from '../../domain/orders/addresses';

// The city follows the address until the user corrects it.
const AddressFields = ({ form, label, address, city }) => {
  const cityField = form.field(city);
  const [isCorrected, setCorrected] = useState(cityField.value !== '');
  const typed = form.values[address];

  return (
    <>
      <TextField
        label={`${label} address`}
        kind="name"
        placeholder="Street, city, state and ZIP"
        {...form.field(address)}
        onChange={text => {
          setCorrected(false);
          form.setValues({ [address]: text, [city]: '' });
        }}
      />
      {typed.trim() !== '' && (
        <TextField
          inline
          label="City"
          aria-label={`${label} city`}
          kind="name"
          {...cityField}
          value={isCorrected ? cityField.value : cityOf(typed)}
          onChange={text => {
            setCorrected(true);
            cityField.onChange(text);
          }}
        />
      )}
    </>
  );
};

export default AddressFields;
