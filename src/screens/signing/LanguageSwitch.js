import { LinkButton } from '../../components';
import { languageNames, languages } from '../../domain/documents/phrases/index';

// Each other language, named so that its own reader finds it.
const LanguageSwitch = ({ reading }) =>
  languages
    .filter(language => language !== reading.language)
    .map(language => (
      <LinkButton
        key={language}
        icon="translate"
        label={languageNames[language]}
        onPress={() => reading.flow.chooseLanguage(language)}
      />
    ));

export default LanguageSwitch;
