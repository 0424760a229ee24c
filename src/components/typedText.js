import { createContext, useContext, useEffect, useId, useState } from 'react';

// A sheet's set of the fields that hold text which closing it would lose.
export const TypedTextContext = createContext(null);

export const useTypedText = text => {
  const fields = useContext(TypedTextContext);
  const id = useId();
  const [first] = useState(text);
  const isTyped = text !== first;
  useEffect(() => {
    if (isTyped) {
      fields?.add(id);
    }
    return () => fields?.delete(id);
  }, [fields, id, isTyped]);
};
