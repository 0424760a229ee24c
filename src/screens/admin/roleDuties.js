import { english } from '../../domain/language';

export default {
  packer: english('Tags items and takes signatures.'),
  driver: english('Packs, carries loads and manages tag rolls.'),
  admin: english('Does everything, and runs the carrier’s set-up.'),
};
