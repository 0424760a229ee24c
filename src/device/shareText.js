import { Share } from 'react-native';

// The system's share sheet also offers to copy. Gives false if the user closed
// it, which only iOS reports.
export async function shareText(message) {
  return (await Share.share({ message }))?.action !== 'dismissedAction';
}
