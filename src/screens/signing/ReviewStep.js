import { PillFooter, Screen } from '../../components';
import DocumentReader from './DocumentReader';

// Both parties read and make their remarks before either signs.
const ReviewStep = ({ frame, flow, ...reading }) => (
  <Screen
    {...frame}
    title="Please review"
    scroll={false}
    footer={
      <PillFooter
        secondary={{ label: 'Can’t sign', onPress: flow.beginRefusal }}
        primary={{ label: 'Continue', onPress: flow.beginSigning }}
      />
    }
  >
    <DocumentReader {...reading} />
  </Screen>
);

export default ReviewStep;
