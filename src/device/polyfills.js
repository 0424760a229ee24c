import 'react-native-get-random-values';
import './textCodecs';
