import { requiredText } from '../records/fields.js';
import { withoutBlanks } from './lines.js';
import { phrase } from './phrase.js';

const signerRoles = { customer: 'customer', crew: 'crew', outside: 'receiver' };

export const roles = Object.values(signerRoles);

export const agentFields = {
  signerName: requiredText('Enter your name'),
  relation: requiredText('Say how you know the customer'),
};

// The trade's word for a party: Customer, Carrier, or the warehouse's name.
export const nameParty = ({ role, company }) =>
  role === 'receiver'
    ? company || phrase('role.receiver')
    : phrase(role === 'crew' ? 'carrier' : 'customer');

export const buildSigner = (side, { kind, name, company, userId }, label) => {
  const signer = { side, role: signerRoles[kind], name, company };
  return {
    ...signer,
    ...withoutBlanks({ userId }),
    label: label ?? nameParty(signer),
  };
};

// In signing order: the receiver, then the giver.
export const buildSigners = (receiver, giver) => {
  const isWithinCarrier = receiver.kind === 'crew' && giver.kind === 'crew';
  const label = key => (isWithinCarrier ? phrase(key) : undefined);
  return [
    buildSigner('receiving', receiver, label('carrierReceiving')),
    buildSigner('giving', giver, label('carrierGiving')),
  ];
};
