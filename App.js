import { RecoilRoot } from 'recoil';
import { AppFrame } from './src/components';
import SessionGate from './src/navigation/SessionGate';

const App = () => (
  <RecoilRoot>
    <AppFrame>
      <SessionGate />
    </AppFrame>
  </RecoilRoot>
);

export default App;
