import { Notice } from '../../components';
import { plural, t } from '../../domain/language';
import { describeProblem } from '../../domain/orders/importWording';

const advise = ({ code, problems }, fileName) => {
  if (code === 'date_order') {
    return t('Say how its dates are written.');
  }
  return code === 'bad_rows'
    ? plural(
        problems.length,
        '{count} problem below. Correct {fileName}, then choose it again.',
        '{count} problems below. Correct {fileName}, then choose it again.',
        { fileName },
      )
    : describeProblem(problems[0]);
};

const describeCounts = (
  { created, updated, unchanged, restored, deleted },
  isSaved,
) =>
  [
    isSaved
      ? t('{created} added, {updated} updated, {unchanged} unchanged', {
          created,
          updated,
          unchanged,
        })
      : t('{created} to add, {updated} to update, {unchanged} unchanged', {
          created,
          updated,
          unchanged,
        }),
    restored > 0 && t('{restored} restored', { restored }),
    deleted.length > 0 &&
      t('{count} deleted earlier', { count: deleted.length }),
  ]
    .filter(Boolean)
    .join(', ');

const ImportSummary = ({ fileName, result, isSaved }) => {
  if (result.problems) {
    return (
      <Notice
        tone={result.code === 'date_order' ? 'warning' : 'error'}
        title={t('Nothing was imported')}
        message={advise(result, fileName)}
      />
    );
  }
  return (
    <Notice
      tone={isSaved ? 'success' : 'info'}
      title={
        isSaved
          ? t('Imported {fileName}', { fileName })
          : t('Preview of {fileName}. Nothing is saved yet.', { fileName })
      }
      message={describeCounts(result, isSaved)}
    />
  );
};

export default ImportSummary;
