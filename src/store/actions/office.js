import * as v from 'valibot';
import { inSigningOrder } from '../../domain/records/signedDocuments.js';
import { checked, listIn } from './replies.js';

const reviewsReply = {
  isComplete: v.boolean(),
  reviews: v.array(v.object({})),
};

// What only the server knows: `{ crew, reviews, isComplete }`.
export const fetchAttention = async ({ api }) => {
  const [crew, reviews] = await Promise.all([api.crew(), api.attention()]);
  return { crew: listIn('crew', crew), ...checked(reviewsReply, reviews) };
};

export const fetchDocuments = async ({ api }, shipmentId) =>
  inSigningOrder(listIn('documents', await api.documents(shipmentId)));
