import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { errorMessage } from '../../components';
import { buzz } from '../../device/haptics';
import { openReceivedFile, pickReceivedFile } from '../../device/receivedFile';
import { isFrame } from '../../domain/passing/frames';
import { receiveWorkFile, startReadingCode } from '../../store/actions/getWork';
import { useAsync } from '../../store/useAsync';
import { useWorkspace } from '../../store/workspace';

const WAITING = { progress: 0 };

// Reads a colleague's code or file. Gives `progress`, and at most one of
// `isStoring`, `failure` and `arrival`.
export const useWorkReading = fileAddress => {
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

  const readFile = source =>
    store(async () => {
      const file = await openReceivedFile(source);
      const report = progress => setState({ progress, isStoring: true });
      return receiveWorkFile(workspace, file, report).finally(file.close);
    }, 0);

  const openFile = async () => {
    const source = await pickReceivedFile();
    return source && readFile(source);
  };

  const readGivenFile = useEffectEvent(readFile);
  useEffect(() => {
    if (fileAddress) {
      readGivenFile(fileAddress);
    }
  }, [fileAddress]);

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
