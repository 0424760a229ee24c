import { useMemo } from 'react';
import { freezeRemarks } from '../../domain/documents/remarks';
import { buildReview } from '../../domain/documents/review';
import { chooseReadingLanguage } from '../../domain/documents/signingState';
import { createSpeaker } from '../../domain/documents/speaker';

// All that the pages for a signer draw from, or null before there is a sitting.
const useReading = (job, state, flow, handlers) => {
  const { sitting, remarks, changedParts } = state;
  // It reads every line, so it must not follow each keystroke.
  const review = useMemo(() => sitting && buildReview(sitting), [sitting]);
  if (!review) {
    return null;
  }
  const language = chooseReadingLanguage(state);
  return {
    job,
    state,
    flow,
    review,
    language,
    say: createSpeaker({
      language,
      utcOffset: 0 - new Date(sitting.now).getTimezoneOffset(),
    }),
    remarks: freezeRemarks(job, remarks, sitting.parties),
    changedIds: new Set(changedParts?.entryIds),
    ...handlers,
  };
};

export default useReading;
