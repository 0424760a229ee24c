export const readTagPrefix = ({ tagLabel, tagNo }) =>
  tagLabel.slice(0, -String(tagNo).length);

// ["B1–B10", "B14"], of items in tag order. A run has no number missing.
export const listTagRuns = items => {
  const runs = [];
  items.forEach((item, at) => {
    const before = items[at - 1];
    if (
      before?.tagNo === item.tagNo - 1 &&
      readTagPrefix(before) === readTagPrefix(item)
    ) {
      runs[runs.length - 1][1] = item.tagLabel;
    } else {
      runs.push([item.tagLabel]);
    }
  });
  return runs.map(run => run.join('–'));
};

const RUNS_NAMED = 6;

// For a screen, where a long list would not be read.
export const nameSomeTags = items => {
  const runs = listTagRuns(items);
  const named = runs.slice(0, RUNS_NAMED).join(', ');
  return runs.length > RUNS_NAMED ? `${named}…` : named;
};
