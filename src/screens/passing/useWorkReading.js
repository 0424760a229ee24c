import { useRef, useState } from 'react';
import { errorMessage } from '../../components';
import { buzz } from '../../device/haptics';
import { pickReceivedFile } from '../../device/receivedFile';
import { isFrame } from '../../domain/passing/frames';
import { receiveWorkFile, startReadingCode } from '../../store/actions/getWork';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';

const WAITING = { progress: 0 };

// Reads a colleague's code or file. Gives `progress`, and at most one of
// `isStoring`, `failure` and `arrival`.
export const useWorkReading = () => {
  const workspace = useWorkspace();
  const reader = useAsync(startReadingCode);
  const [state, setState] = useState(WAITING);
  // The camera goes on reporting until the screen has been drawn again.
  const isOver = useRef(false);

  const fail = error => {
    isOver.current = true;
    buzz('error');
    setState({ ...WAITING, failure: errorMessage(error) });
  };

  const store = (work, progress) => {
    isOver.current = true;
    setState({ progress, isStoring: true });
    return work().then(arrival => {
      buzz('scan');
      setState({ ...WAITING, arrival });
    }, fail);
  };

  // A house is full of barcodes, so any other is passed over.
  const onCode = text => {
    if (isOver.current || !reader.data || !isFrame(text)) {
      return;
    }
    try {
      const { progress, finish } = reader.data.add(text);
      setState({ progress });
      if (finish) {
        store(finish, 1);
      }
    } catch (error) {
      fail(error);
    }
  };

  const openFile = async () => {
    const file = await pickReceivedFile();
    if (file) {
      const report = progress => setState({ progress, isStoring: true });
      await store(() => receiveWorkFile(workspace, file, report), 0);
      await file.close();
    }
  };

  const readAgain = () => {
    isOver.current = false;
    setState(WAITING);
    reader.reload();
  };

  return {
    ...state,
    ...(reader.error && { failure: errorMessage(reader.error) }),
    onCode,
    openFile,
    readAgain,
  };
};
