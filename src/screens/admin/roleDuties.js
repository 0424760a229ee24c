export default {
  packer: 'Tags items and takes signatures.',
  driver: 'Packs, carries loads and manages tag rolls.',
  admin: 'Does everything, and runs the carrier’s set-up.',
};
