import { colors } from '../theme';
import IconButton from './IconButton';
import { useTranslator } from './language';
import TextField from './TextField';

const SearchField = ({ label, value, onChange, onScan, ...rest }) => {
  const t = useTranslator();
  return (
    <TextField
      filled
      kind="plain"
      icon="magnify"
      enterKeyHint="search"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      right={
        <>
          {value ? (
            <IconButton
              icon="close-circle"
              size={20}
              label={t('Clear search')}
              color={colors.muted}
              onPress={() => onChange('')}
            />
          ) : null}
          {onScan && (
            <IconButton
              icon="barcode-scan"
              label={t('Scan a barcode')}
              onPress={onScan}
            />
          )}
        </>
      }
      {...rest}
    />
  );
};

export default SearchField;
