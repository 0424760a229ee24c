import {
  chainOfCustody,
  legend,
  masthead,
  remarks,
  signatureBlock,
} from './commonParts.js';
import { exceptionLists, refusalNotice } from './exceptionParts.js';
import { createFlow } from './flow.js';
import { createFrame } from './frame.js';
import { checkOff, handOffParties } from './handOffParts.js';
import { inventoryLines, inventoryPhotos } from './inventoryParts.js';
import { timeText } from './times.js';

const unsignedStatus = {
  refused: 'Refused to sign',
  absent: 'Absent, did not sign',
};

// The two places for a signature, the giver's first. Only a signature of that
// very side fills one.
const signersOf = ({ signers, refusal }, signatures) => [
  ...[...signers].reverse().map(signer => {
    const signature = signatures.find(({ side }) => side === signer.side);
    return {
      ...signer,
      signature,
      status: signature
        ? `Signed ${timeText(signature.signedAt, signature.utcOffset)}`
        : 'Not signed',
    };
  }),
  ...(refusal ? [{ ...refusal, status: unsignedStatus[refusal.reason] }] : []),
];

const partsOf = ({ inventory, handOff, handOffId, exceptions, refusal }) => [
  masthead,
  handOffId && !refusal && handOffParties,
  refusal && refusalNotice,
  handOff && checkOff,
  exceptions && exceptionLists,
  inventory && inventoryLines,
  chainOfCustody,
  remarks,
  legend,
  signatureBlock,
  inventory && inventoryPhotos,
];

// The pages of a document, laid out and ready to paint.
export const layOut = async (
  { document, snapshot, signatures, mark },
  { typesetter, pace },
) => {
  const signers = signersOf(snapshot, signatures);
  const offset = signers[0].signature?.utcOffset ?? 0;
  const paper = {
    document,
    snapshot,
    mark,
    signers,
    pace,
    isSigned: signatures.length > 0,
    // Other times print in the zone where the document was signed.
    timeOf: instant => timeText(instant, offset),
  };
  const frame = createFrame(typesetter, paper);
  const flow = createFlow({ typesetter, pace, frame });
  for (const part of partsOf(snapshot).filter(Boolean)) {
    await part(flow, paper);
  }
  flow.pages.forEach((page, at) => frame.decorate(page, at, flow.pages.length));
  return flow.pages;
};
