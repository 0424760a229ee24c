// What the customer reads about her link. None of it is signed.
export const customerCopyPhrases = {
  'copy.yours': ['Your copy', 'Su copia'],
  'copy.scan': [
    'Point a phone’s camera at this code to get the signed PDFs. No account is needed.',
    'Apunte la cámara de un teléfono a este código para obtener los PDF firmados. No necesita una cuenta.',
  ],
  'copy.waiting': [
    'The page will have this paperwork once this phone has synced. Keep the link, and open it later.',
    'La página tendrá estos documentos cuando este teléfono se sincronice. Guarde el enlace y ábralo más tarde.',
  ],
  'copy.subject': [
    'Your signed moving paperwork, {number}',
    'Sus documentos de mudanza firmados, {number}',
  ],
  'copy.message': [
    'Your signed paperwork from {carrier} is here: {url}',
    'Sus documentos firmados de {carrier} están aquí: {url}',
  ],
  'copy.title': ['Your signed paperwork', 'Sus documentos firmados'],
  'copy.training': [
    'TRAINING. This is not a real move.',
    'PRÁCTICA. Esta no es una mudanza real.',
  ],
  'copy.signed': ['Signed {time}', 'Firmado el {time}'],
  'copy.replaced': [
    'A later inventory replaces this one.',
    'Un inventario posterior reemplaza a este.',
  ],
  'copy.reprint': [
    'This is a reprint until the original arrives from the crew’s phone.',
    'Esta es una reimpresión hasta que llegue el original desde el teléfono de la cuadrilla.',
  ],
  'copy.advice': [
    'Save each PDF for your records. Whatever you sign later in this move will appear here too. Anyone with this link can read these documents.',
    'Guarde cada PDF. Lo que firme más adelante en esta mudanza también aparecerá aquí. Cualquier persona que tenga este enlace puede leer estos documentos.',
  ],
  'copy.unavailable': [
    'This link has no paperwork at the moment. If you have just signed, it will work once the crew’s phone has a signal, so keep it and try again later. Otherwise, ask your mover for a new link.',
    'Este enlace no tiene documentos por ahora. Si acaba de firmar, funcionará cuando el teléfono de la cuadrilla tenga señal, así que guárdelo e inténtelo más tarde. Si no, pida un enlace nuevo a su empresa de mudanzas.',
  ],
};
