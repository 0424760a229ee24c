import { useEffect, useState } from 'react';
import { watchOpenedFiles } from '../device/receivedFile';
import { readSigningLock } from '../store/actions/signingLock';
import { useWorkspace } from '../store/workspace';

// Reads a colleague's work file that the system opened the app on. While a
// signer holds the phone, the file waits for the next move between screens.
export const useOpenedFiles = (navigation, navigationState) => {
  const workspace = useWorkspace();
  const [fileAddress, setFileAddress] = useState(null);

  useEffect(() => watchOpenedFiles(setFileAddress), []);

  useEffect(() => {
    if (fileAddress && navigationState) {
      readSigningLock(workspace).then(
        lock => {
          if (!lock) {
            setFileAddress(null);
            navigation.navigate('GetWork', { fileAddress });
          }
        },
        () => {},
      );
    }
  }, [workspace, navigation, navigationState, fileAddress]);
};
