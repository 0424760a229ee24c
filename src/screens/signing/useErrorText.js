import { useContext } from 'react';
import { errorMessage } from '../../components';
import { GuestLanguageContext, inLanguage } from '../../components/language';
import { RuleError, ruleError } from '../../domain/errors/index';

// A rule is broken in the app's language, which a signer may not read.
const useErrorText = () => {
  const language = useContext(GuestLanguageContext);
  return error =>
    errorMessage(
      language && error instanceof RuleError
        ? inLanguage(language, () => ruleError(error.problem, error.parameters))
        : error,
    );
};

export default useErrorText;
