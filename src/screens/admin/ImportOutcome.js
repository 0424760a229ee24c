import { AppText, Card, Notice, PillFooter } from '../../components';
import { describeProblem } from '../../domain/orders/importWording';
import { counted } from '../../domain/plural';

const MOST_LOCKED = 10;

const ImportOutcome = ({ fileName, counts, error, onDateOrder }) => {
  if (counts) {
    const { created, updated, unchanged, locked = [] } = counts;
    return (
      <>
        <Notice
          tone="success"
          title={`Imported ${fileName}`}
          message={`${created} added, ${updated} updated, ${unchanged} unchanged`}
        />
        {locked.length > 0 && (
          <Notice
            tone="warning"
            title={`Details kept for ${counted(locked.length, 'signed shipment')}`}
            message={`${locked.slice(0, MOST_LOCKED).join(', ')}${locked.length > MOST_LOCKED ? '…' : ''}`}
          />
        )}
      </>
    );
  }
  if (error.code === 'date_order') {
    return (
      <Card>
        <AppText variant="title">Which comes first, day or month?</AppText>
        <AppText>
          {`The dates in ${fileName} can be read both ways. 03/04 is 3 April with the day first, and March 4 with the month first.`}
        </AppText>
        <PillFooter
          secondary={{ label: 'Day first', onPress: () => onDateOrder('dmy') }}
          primary={{ label: 'Month first', onPress: () => onDateOrder('mdy') }}
        />
      </Card>
    );
  }
  const problems = error.body?.problems;
  return problems ? (
    <>
      <Notice
        tone="error"
        title="Nothing was imported"
        message={`Correct ${fileName}, then choose it again.`}
      />
      <Card>
        {problems.map((problem, at) => (
          <AppText key={at} selectable>
            {describeProblem(problem)}
          </AppText>
        ))}
      </Card>
    </>
  ) : (
    <Notice tone="error" title="The import failed" message={error.message} />
  );
};

export default ImportOutcome;
