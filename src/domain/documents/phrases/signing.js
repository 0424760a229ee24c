export const signingPhrases = {
  'role.customer': ['Customer', 'Cliente'],
  'role.crew': ['Crew', 'Cuadrilla'],
  'role.receiver': ['Outside party', 'Tercero'],
  carrierReceiving: ['Carrier, receiving', 'Transportista que recibe'],
  carrierGiving: ['Carrier, handing over', 'Transportista que entrega'],
  recordedByCrew: ['Recorded by the crew', 'Registrado por la cuadrilla'],
  agentRole: [
    'agent for {customer}: {relation}',
    'representante de {customer}: {relation}',
  ],
  signsAsAgent: [
    'Agent for {customer}. Relation: {relation}',
    'Representante de {customer}. Relación: {relation}',
  ],
  signsFor: ['for {name}', 'por {name}'],

  'statement.inventory': [
    'We have checked the articles on this inventory. It lists the goods tendered, those of high value, and their condition at origin, except as our remarks say. A line with no condition means normal wear.',
    'Hemos revisado los artículos de este inventario. En él constan los bienes entregados, los de alto valor y su estado en origen, salvo lo que digan nuestras observaciones. Un renglón sin estado indica desgaste normal.',
  ],
  'statement.handoff_receipt': [
    'The pieces marked as received changed hands in apparent good condition, except as noted here, on the inventory or on an exception report. This receipt does not release the carrier or anyone else from liability for loss or damage.',
    'Las piezas marcadas como recibidas cambiaron de manos en aparente buen estado, salvo lo anotado aquí, en el inventario o en un informe de excepciones. Este recibo no libera al transportista ni a nadie más de su responsabilidad por pérdidas o daños.',
  ],
  'statement.exception': [
    'This report records what was found and by whom. It is not itself a claim, and it admits no fault. A claim for loss or damage is made separately, in writing, to the carrier.',
    'Este informe registra lo que se encontró y quién lo encontró. No es en sí una reclamación ni admite culpa. Una reclamación por pérdida o daño se presenta aparte, por escrito, al transportista.',
  ],
  notAClaim: [
    'This report is not itself a claim.',
    'Este informe no es en sí una reclamación.',
  ],

  consent: [
    'I agree to sign and get my copy electronically.',
    'Acepto firmar y recibir mi copia por medios electrónicos.',
  ],
  consentScope: [
    'This covers only the documents that you are signing now.',
    'Esto abarca solo los documentos que firma ahora.',
  ],
  consentPaper: [
    'You may ask the carrier for a paper copy, now or later.',
    'Puede pedir al transportista una copia en papel, ahora o después.',
  ],
  consentWithdrawal: [
    'You may decline before you sign, and withdraw for later documents by telling the crew or the carrier.',
    'Puede negarse antes de firmar, y retirar su consentimiento para documentos posteriores avisando a la cuadrilla o al transportista.',
  ],
  consentFormat: [
    'Your copy is a PDF file, which needs a phone or computer that opens PDFs.',
    'Su copia es un archivo PDF; necesita un teléfono o una computadora que abra archivos PDF.',
  ],
  electronicRecords: [
    'Electronic records: {details}',
    'Registros electrónicos: {details}',
  ],

  signatures: ['Signatures', 'Firmas'],
  signedAt: ['Signed {time}', 'Firmado el {time}'],
  notSigned: ['Not signed', 'Sin firmar'],
  position: ['Position {position}', 'Ubicación {position}'],
  noPosition: ['Position not recorded', 'Ubicación no registrada'],
  'readIn.en': ['Read in English', 'Leído en inglés'],
  'readIn.es': ['Read in Spanish', 'Leído en español'],
  quoted: ['“{text}”', '“{text}”'],
  sameSitting: [
    'In the same sitting: {titles}.',
    'En el mismo acto de firma: {titles}.',
  ],
  seal: [
    'The signed record is attached to this file. Seal {hash}',
    'El registro firmado va adjunto a este archivo. Sello {hash}',
  ],

  'refusal.refused': ['{name} refused to sign.', '{name} se negó a firmar.'],
  'refusal.absent': [
    '{name} was absent and did not sign.',
    '{name} estaba ausente y no firmó.',
  ],
  'unsigned.refused': ['Refused to sign', 'Se negó a firmar'],
  'unsigned.absent': ['Absent, did not sign', 'Ausente, no firmó'],
  crewNote: ['The crew’s note: {note}', 'Nota de la cuadrilla: {note}'],
  crewRecordAlone: [
    'What follows is the crew’s record alone. It completes neither the inventory nor a hand-off.',
    'Lo que sigue es solo el registro de la cuadrilla. No completa el inventario ni un traspaso.',
  ],
};
