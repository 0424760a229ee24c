import { RecoilRoot } from 'recoil';
import { AppFrame } from './src/components';
import ScreenBoundary from './src/navigation/ScreenBoundary';
import SessionGate from './src/navigation/SessionGate';

const App = () => (
  <RecoilRoot>
    <AppFrame>
      <ScreenBoundary>
        <SessionGate />
      </ScreenBoundary>
    </AppFrame>
  </RecoilRoot>
);

export default App;
