import { AppText, Card, ChipGroup, LinkButton } from '../../components';
import {
  describeDates,
  describeIgnoredColumns,
} from '../../domain/orders/importWording';
import ColumnChoices from './ColumnChoices';

const dateOrders = [
  { value: 'mdy', label: 'Month first' },
  { value: 'dmy', label: 'Day first' },
];

// How the file was read. Without `onChoose` it only tells.
const ImportReading = ({
  kind,
  reading,
  showsColumns,
  disabled,
  onShowColumns,
  onChoose,
}) => {
  const { sheet, sheets, columns, dates } = reading;
  const question = dates?.question;
  return (
    <Card title="How the file is read">
      {sheets.length > 1 && (
        <ChipGroup
          label="Sheet"
          options={sheets.map(name => ({ value: name, label: name }))}
          value={sheet}
          disabled={disabled || !onChoose}
          onChange={name => onChoose({ sheet: name })}
        />
      )}
      {question && (
        <>
          <AppText variant="title">Which comes first, day or month?</AppText>
          <AppText>{question.doubt}</AppText>
        </>
      )}
      {dates?.example && <AppText>{describeDates(dates)}</AppText>}
      {onChoose && (question || dates?.order) && (
        <ChipGroup
          label="Order of day and month"
          options={dateOrders}
          value={dates.order}
          disabled={disabled}
          onChange={dateOrder => onChoose({ dateOrder })}
        />
      )}
      <AppText>
        {describeIgnoredColumns(columns) ?? 'Every column is read.'}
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
            label="Say which column is which"
            onPress={onShowColumns}
          />
        )
      )}
    </Card>
  );
};

export default ImportReading;
