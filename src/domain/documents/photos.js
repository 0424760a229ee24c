import { describeDocument, listParagraphs } from './content/index.js';

// Every photo that a document prints, in order, seen by its signers or not.
export const snapshotPhotos = snapshot =>
  describeDocument(snapshot, { isReprint: true })
    .filter(section => section.hasPhotos)
    .flatMap(listParagraphs)
    .flatMap(paragraph => paragraph.photo ?? []);
