import { Fragment } from 'react';
import { useLocale } from '../store/language';

// A drawn text is remembered, so what is on show as the language changes starts afresh.
const InLanguage = ({ children }) => (
  <Fragment key={useLocale()}>{children}</Fragment>
);

export default InLanguage;
