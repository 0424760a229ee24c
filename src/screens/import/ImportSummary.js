import { Notice } from '../../components';
import { describeProblem } from '../../domain/orders/importWording';
import { counted } from '../../domain/plural';

const advise = ({ code, problems }, fileName) => {
  if (code === 'date_order') {
    return 'Say how its dates are written.';
  }
  return code === 'bad_rows'
    ? `${counted(problems.length, 'problem')} below. Correct ${fileName}, then choose it again.`
    : describeProblem(problems[0]);
};

const describeCounts = (
  { created, updated, unchanged, restored, deleted },
  isSaved,
) =>
  [
    isSaved
      ? `${created} added, ${updated} updated, ${unchanged} unchanged`
      : `${created} to add, ${updated} to update, ${unchanged} unchanged`,
    restored > 0 && `${restored} restored`,
    deleted.length > 0 && `${deleted.length} deleted earlier`,
  ]
    .filter(Boolean)
    .join(', ');

const ImportSummary = ({ fileName, result, isSaved }) => {
  if (result.problems) {
    return (
      <Notice
        tone={result.code === 'date_order' ? 'warning' : 'error'}
        title="Nothing was imported"
        message={advise(result, fileName)}
      />
    );
  }
  return (
    <Notice
      tone={isSaved ? 'success' : 'info'}
      title={
        isSaved
          ? `Imported ${fileName}`
          : `Preview of ${fileName}. Nothing is saved yet.`
      }
      message={describeCounts(result, isSaved)}
    />
  );
};

export default ImportSummary;
