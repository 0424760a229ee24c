import 'react-native-get-random-values';
import './textDecoder';
