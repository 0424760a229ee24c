// What the screens say to a signer around the documents themselves.
export const reviewPhrases = {
  'review.title': ['Please review', 'Revise, por favor'],
  'review.wholeDocument': ['The whole document', 'El documento completo'],
  'review.signTitle': ['Please review and sign', 'Revise y firme'],
  'review.toSign': ['To sign: {titles}', 'Para firmar: {titles}'],
  'review.handOver': ['From {giver} to {receiver}', 'De {giver} a {receiver}'],
  'review.replaces': [
    'Replaces the inventory signed {time}',
    'Reemplaza al inventario firmado el {time}',
  ],
  'review.parts': ['Parts of the paperwork', 'Partes de los documentos'],
  'tab.noted': ['Noted', 'Anotado'],
  'tab.lines': ['Every line', 'Todo'],
  'tab.highValue': ['High value', 'Alto valor'],
  'tab.remarks': ['Remarks', 'Observaciones'],
  'tab.report': ['Findings', 'Hallazgos'],
  'tab.checkOff': ['Check-off', 'Verificación'],
  'tab.photos': ['Photos', 'Fotos'],
  'tab.terms': ['Statement', 'Declaración'],

  'review.continue': ['Continue', 'Continuar'],
  'review.cannotSign': ['Can’t sign', 'No puedo firmar'],
  'review.startOver': ['Start over', 'Empezar de nuevo'],
  'review.accept': ['Accept', 'Aceptar'],
  'review.backToSigning': ['Back to signing', 'Volver a la firma'],
  'review.readAll': ['Read the whole document', 'Leer el documento completo'],
  'review.moreNoted': ['{count} more noted', '{count} anotaciones más'],
  'review.moreNoted_one': ['1 more noted', '1 anotación más'],
  'review.remarkCount': ['{count} remarks', '{count} observaciones'],
  'review.remarkCount_one': ['1 remark', '1 observación'],

  'review.changed': [
    'The paperwork changed after it was reviewed. Please review it again.',
    'Los documentos cambiaron después de la revisión. Revíselos de nuevo.',
  ],
  'review.changedTags': ['Changed: {tags}.', 'Cambió: {tags}.'],
  'review.signAgain': [
    'Earlier signatures no longer count.',
    'Las firmas anteriores ya no cuentan.',
  ],
  'review.changedMark': ['Changed', 'Cambió'],
  'review.showChanges': ['Show changes', 'Ver cambios'],
  'tab.changed': ['Changed', 'Cambios'],

  'remark.disagree': ['I disagree', 'No estoy de acuerdo'],
  'remark.add': ['Add a remark', 'Agregar observación'],
  'remark.edit': ['Edit remark', 'Editar observación'],
  'remark.general': ['General remark', 'Observación general'],
  'remark.editGeneral': [
    'Edit general remarks',
    'Editar observaciones generales',
  ],
  'remark.says': ['{name} says', '{name} dice'],
  'remark.who': ['Who is writing?', '¿Quién escribe?'],
  'remark.words': ['In your own words', 'En sus propias palabras'],
  'remark.hint': [
    'It is printed on the signed paperwork. Empty it to take it back.',
    'Se imprime en los documentos firmados. Bórrela para retirarla.',
  ],
  'remark.save': ['Save remark', 'Guardar observación'],
  'remark.remove': ['Remove remark', 'Quitar observación'],
  'remark.signAgain': [
    '{name} will have to sign again, since this changes the paperwork.',
    '{name} tendrá que firmar de nuevo, porque esto cambia los documentos.',
  ],

  'value.declare': ['Declare value', 'Declarar valor'],
  'value.change': ['Change value', 'Cambiar valor'],
  'value.declareAnother': [
    'Declare a high-value article',
    'Declarar un artículo de alto valor',
  ],
  'value.find': ['Tag or name', 'Etiqueta o nombre'],
  'value.amount': ['Value in US dollars', 'Valor en dólares'],
  'value.hint': [
    'Whole dollars, for the whole line.',
    'En dólares enteros, por el renglón completo.',
  ],
  'value.withdraw': ['Not of high value', 'No es de alto valor'],
  'value.save': ['Save value', 'Guardar valor'],
  'value.lacking': [
    '{count} high-value articles have no value yet.',
    '{count} artículos de alto valor aún no tienen valor.',
  ],
  'value.lacking_one': [
    '1 high-value article has no value yet.',
    '1 artículo de alto valor aún no tiene valor.',
  ],
  'value.show': ['Declare', 'Declarar'],

  'sign.first': ['{name} signs first.', '{name} firma primero.'],
  'sign.next': [
    '{signed} has signed. {name} is next.',
    '{signed} ya firmó. Sigue {name}.',
  ],
  'sign.unseenPhotos': [
    '{count} photos not on this phone. The PDF will say that you did not see them.',
    '{count} fotos no están en este teléfono. El PDF dirá que usted no las vio.',
  ],
  'sign.unseenPhotos_one': [
    '1 photo not on this phone. The PDF will say that you did not see it.',
    '1 foto no está en este teléfono. El PDF dirá que usted no la vio.',
  ],
  'sign.name': ['Name', 'Nombre'],
  'sign.turn': ['{party} · {turn} of {turns}', '{party} · {turn} de {turns}'],
  'sign.details': ['Details', 'Detalles'],
  'sign.electronically': ['Signing electronically', 'Firma electrónica'],
  'sign.signedHandBack': [
    'Signed. Please hand the phone back to the crew.',
    'Firmado. Por favor, devuelva el teléfono a la cuadrilla.',
  ],
  'agent.choice': ['I am an agent for {name}', 'Soy representante de {name}'],
  'agent.name': ['Agent’s name', 'Nombre del representante'],
  'agent.relation': ['Relation to the customer', 'Relación con el cliente'],
  'agent.hint': [
    'Such as daughter, neighbor or attorney.',
    'Por ejemplo: hija, vecino o abogada.',
  ],

  'fix.signerName': ['Enter your name', 'Escriba su nombre'],
  'fix.relation': [
    'Say how you know the customer',
    'Indique su relación con el cliente',
  ],
  'fix.consent': [
    'Agree to sign electronically first',
    'Primero acepte firmar electrónicamente',
  ],
  'fix.strokes': ['Sign in the box', 'Firme en el recuadro'],
  'fix.declaredValue': [
    'Enter whole dollars, from 1 to 99,999,999',
    'Escriba dólares enteros, de 1 a 99,999,999',
  ],
};
