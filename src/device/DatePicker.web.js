import { useEffect, useRef } from 'react';
import { t } from '../domain/language/index.js';

const DatePicker = ({ visible, value, onPick, onCancel }) => {
  const dialogRef = useRef(null);

  useEffect(() => {
    dialogRef.current?.showModal();
  }, [visible]);

  const confirm = event => {
    event.preventDefault();
    onPick(event.currentTarget.elements.date.value);
  };

  return visible ? (
    <dialog
      ref={dialogRef}
      aria-label={t('Choose a date')}
      onCancel={onCancel}
      style={styles.dialog}
    >
      <form onSubmit={confirm} style={styles.form}>
        <input
          type="date"
          name="date"
          aria-label={t('Date')}
          defaultValue={value}
          max="9999-12-31"
          required
          style={styles.input}
        />
        <button type="button" onClick={onCancel} style={styles.button}>
          {t('Cancel')}
        </button>
        <button type="submit" style={styles.button}>
          {t('Confirm')}
        </button>
      </form>
    </dialog>
  ) : null;
};

const control = { minHeight: 44, font: 'inherit', boxSizing: 'border-box' };

const styles = {
  dialog: {
    border: 0,
    borderRadius: 12,
    padding: 20,
    font: '16px NotoSans-Regular, sans-serif',
  },
  form: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 12 },
  input: { ...control, gridColumn: 'span 2', padding: '0 12px' },
  button: { ...control, minWidth: 108, border: 0, borderRadius: 22 },
};

export default DatePicker;
