import moment from 'moment';
import { useMemo } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { getLocale, t } from '../domain/language/index.js';

const ISO_DATE = 'YYYY-MM-DD';

const DatePicker = ({ visible, value, onPick, onCancel }) => {
  // Local midnight, since a date read as UTC shows the day before in America.
  // A new Date on every render would reset the day being chosen.
  const date = useMemo(
    () => (value ? moment(value, ISO_DATE) : moment()).toDate(),
    [value],
  );
  return (
    <DateTimePickerModal
      isVisible={visible}
      mode="date"
      locale={getLocale()}
      confirmTextIOS={t('Confirm')}
      cancelTextIOS={t('Cancel')}
      date={date}
      onConfirm={picked => onPick(moment(picked).format(ISO_DATE))}
      onCancel={onCancel}
    />
  );
};

export default DatePicker;
