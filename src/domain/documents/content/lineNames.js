import { phrase } from '../phrase.js';

export const nameLine = ({ name, quantity }) =>
  quantity ? phrase('several', { count: quantity, name }) : name;

export const identifyLine = line =>
  line.voided
    ? { tag: line.tag, name: phrase('tagNotUsed'), isVoid: true }
    : { itemId: line.id, tag: line.tag, name: line.name };
