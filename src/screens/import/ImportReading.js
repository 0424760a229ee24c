import {
  AppText,
  Card,
  ChipGroup,
  Dropdown,
  LinkButton,
} from '../../components';
import { t } from '../../domain/language';
import {
  describeDates,
  describeIgnoredColumns,
  describeLetters,
  importEncodings,
} from '../../domain/orders/importWording';
import ColumnChoices from './ColumnChoices';

const listDateOrders = () => [
  { value: 'mdy', label: t('Month first') },
  { value: 'dmy', label: t('Day first') },
];

const listEncodings = () =>
  Object.entries(importEncodings).map(([value, label]) => ({
    value,
    label: t(label),
  }));

// How the file was read. Without `onChoose` it only tells.
const ImportReading = ({
  kind,
  reading,
  showsColumns,
  disabled,
  onShowColumns,
  onChoose,
}) => {
  const { sheet, sheets, columns, dates, letters } = reading;
  const question = dates?.question;
  return (
    <Card title={t('How the file is read')}>
      {sheets.length > 1 && (
        <ChipGroup
          label={t('Sheet')}
          options={sheets.map(name => ({ value: name, label: name }))}
          value={sheet}
          disabled={disabled || !onChoose}
          onChange={name => onChoose({ sheet: name })}
        />
      )}
      {letters && onChoose && (
        <>
          <AppText>{describeLetters(letters)}</AppText>
          <Dropdown
            label={t('Encoding')}
            options={listEncodings()}
            value={letters.encoding}
            disabled={disabled}
            onChange={encoding => onChoose({ encoding })}
          />
        </>
      )}
      {question && (
        <>
          <AppText variant="title">
            {t('Which comes first, day or month?')}
          </AppText>
          <AppText>{question.doubt}</AppText>
        </>
      )}
      {dates?.example && <AppText>{describeDates(dates)}</AppText>}
      {onChoose && (question || dates?.order) && (
        <ChipGroup
          label={t('Order of day and month')}
          options={listDateOrders()}
          value={dates.order}
          disabled={disabled}
          onChange={dateOrder => onChoose({ dateOrder })}
        />
      )}
      <AppText>
        {describeIgnoredColumns(columns) ?? t('Every column is read.')}
      </AppText>
      {showsColumns ? (
        <ColumnChoices
          kind={kind}
          columns={columns}
          disabled={disabled}
          onChange={chosen => {
            onShowColumns();
            onChoose({ columns: chosen });
          }}
        />
      ) : (
        onChoose && (
          <LinkButton
            icon="table-edit"
            label={t('Say which column is which')}
            onPress={onShowColumns}
          />
        )
      )}
    </Card>
  );
};

export default ImportReading;
