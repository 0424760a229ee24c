import { Notice } from '../../components';

const advice = {
  date_order: 'Say how its dates are written.',
  no_header:
    'Say which column is which, or correct the file and choose it again.',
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
        tone={advice[result.code] ? 'warning' : 'error'}
        title="Nothing was imported"
        message={
          (result.reading && advice[result.code]) ??
          `Correct ${fileName}, then choose it again.`
        }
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
