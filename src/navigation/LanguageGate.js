import { useLanguageLifecycle } from '../store/language';

const LanguageGate = ({ children }) =>
  useLanguageLifecycle() ? children : null;

export default LanguageGate;
