import { ruleError } from '../../src/domain/errors/index.js';

// Raise this when a release stores something that older apps cannot read.
const OLDEST_APP = '0.3.0';

const { compare } = new Intl.Collator('en', { numeric: true });

// Other programs send no version, and are never too old.
export const checkAppVersion = ({ headers }) => {
  const [version] = /^\d+\.\d+\.\d+/.exec(headers['x-app-version']) ?? [];
  if (version && compare(version, OLDEST_APP) < 0) {
    throw ruleError('app_too_old', { oldestVersion: OLDEST_APP });
  }
};
