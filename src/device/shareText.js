import { Share } from 'react-native';

// The system's share sheet also offers to copy.
export async function shareText(message) {
  await Share.share({ message });
}
