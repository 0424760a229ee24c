export const readDraft = ({ drafts }, key) => drafts.read(key);
