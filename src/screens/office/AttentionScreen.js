import { useAttention } from '../../store/office';
import AttentionList from './AttentionList';

const AttentionScreen = ({ navigation }) => (
  <AttentionList attention={useAttention()} onBack={navigation.goBack} />
);

export default AttentionScreen;
