import { asItemName, phrase } from '../phrase.js';

export const nameLine = ({ name, quantity }) =>
  quantity
    ? phrase('several', { count: quantity, name: asItemName(name) })
    : asItemName(name);

export const identifyLine = line =>
  line.voided
    ? { tag: line.tag, name: phrase('tagNotUsed'), isVoid: true }
    : { itemId: line.id, tag: line.tag, name: asItemName(line.name) };
