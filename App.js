import { RecoilRoot } from 'recoil';
import { AppFrame } from './src/components';
import LanguageGate from './src/navigation/LanguageGate';
import ScreenBoundary from './src/navigation/ScreenBoundary';
import SessionGate from './src/navigation/SessionGate';

const App = () => (
  <RecoilRoot>
    <AppFrame>
      <LanguageGate>
        <ScreenBoundary>
          <SessionGate />
        </ScreenBoundary>
      </LanguageGate>
    </AppFrame>
  </RecoilRoot>
);

export default App;
