export default {
  'The PDF cannot draw {characters}. Each prints as its code, such as {code}. The exact text stays in the signed record.':
    'El PDF no puede dibujar {characters}. Cada uno se imprime como su código, por ejemplo {code}. El texto exacto queda en el registro firmado.',
  '{count} item not signed for': '{count} artículo sin firmar',
  '{count} items not signed for': '{count} artículos sin firmar',
  '{count} signed item deleted': '{count} artículo firmado eliminado',
  '{count} signed items deleted': '{count} artículos firmados eliminados',
  'Choose a party': 'Elija una de las partes',
  'Say why they did not sign': 'Indique por qué no firmó',
  '{tags} and {count} more': '{tags} y {count} más',
  'Retag before signing. Used twice: {tags}':
    'Cambie la etiqueta antes de firmar. Repetidas: {tags}',
  '{count} tag neither used nor void: {tags}':
    '{count} etiqueta sin usar ni anular: {tags}',
  '{count} tags neither used nor void: {tags}':
    '{count} etiquetas sin usar ni anular: {tags}',
  '{count} high-value item with no description: {tags}':
    '{count} artículo de alto valor sin descripción: {tags}',
  '{count} high-value items with no description: {tags}':
    '{count} artículos de alto valor sin descripción: {tags}',
  '{count} high-value item with no photo: {tags}':
    '{count} artículo de alto valor sin foto: {tags}',
  '{count} high-value items with no photo: {tags}':
    '{count} artículos de alto valor sin foto: {tags}',
  '{count} carton with no contents: {tags}':
    '{count} caja sin contenido anotado: {tags}',
  '{count} cartons with no contents: {tags}':
    '{count} cajas sin contenido anotado: {tags}',
  '{count} photo not on this phone. The PDF will mark each as not seen at signing.':
    '{count} foto no está en este teléfono. El PDF dirá que no se vio al firmar.',
  '{count} photos not on this phone. The PDF will mark each as not seen at signing.':
    '{count} fotos no están en este teléfono. El PDF dirá que no se vieron al firmar.',
  Document: 'Documento',
  'This document is not here': 'Este documento no está aquí',
  'It appears as soon as it has synced. If it does not, check the address.':
    'Aparece en cuanto se sincronice. Si no, revise la dirección.',
  'Share the claim file': 'Compartir el expediente de reclamación',
  'One zip of the PDFs, full-size photos and item history':
    'Un zip con los PDF, las fotos a tamaño completo y el historial de los artículos',
  'Making the claim file': 'Creando el expediente de reclamación',
  '{count} file not on this phone, and only listed in the zip. Sync, then share it again.':
    '{count} archivo no está en este teléfono y solo se nombra en el zip. Sincronice y compártalo de nuevo.',
  '{count} files not on this phone, and only listed in the zip. Sync, then share it again.':
    '{count} archivos no están en este teléfono y solo se nombran en el zip. Sincronice y compártalo de nuevo.',
  'The link was revoked. A new one has another address.':
    'El enlace fue revocado. Uno nuevo tendrá otra dirección.',
  'The customer has not been given a link yet.':
    'El cliente aún no tiene un enlace.',
  'QR code first shown {time}': 'Código QR mostrado por primera vez el {time}',
  'Link shared {time}': 'Enlace compartido el {time}',
  'First opened {time}': 'Abierto por primera vez el {time}',
  'Not opened yet': 'Aún no se ha abierto',
  'Make a new customer link': 'Crear otro enlace para el cliente',
  'Customer’s copy': 'Copia del cliente',
  'A QR code and a link to the PDFs that the customer signed':
    'Un código QR y un enlace a los PDF que firmó el cliente',
  'Revoke link': 'Revocar enlace',
  'Revoke the customer’s link?': '¿Revocar el enlace del cliente?',
  'It stops working for everyone once this device has synced. PDFs that were already saved cannot be taken back.':
    'Deja de funcionar para todos cuando este dispositivo se sincronice. Los PDF ya guardados no se pueden retirar.',
  Revoke: 'Revocar',
  Copied: 'Copiado',
  'QR code of the customer’s link': 'Código QR del enlace del cliente',
  'Copy link': 'Copiar enlace',
  'Share link': 'Compartir enlace',
  'E-mail link': 'Enviar por correo',
  Refused: 'Se negó',
  Absent: 'Ausente',
  'Replaced by a later inventory': 'Reemplazado por un inventario posterior',
  Rider: '“Rider”',
  '{first} and {second}': '{first} y {second}',
  'Not signed yet': 'Aún sin firmar',
  'Draft. Nobody has signed this.': 'Borrador. Nadie lo ha firmado.',
  'Reprint. The original PDF has not reached this phone yet.':
    'Reimpresión. El PDF original aún no llega a este teléfono.',
  'No draft to show yet': 'Aún no hay borrador',
  'The PDF could not be shown': 'No se pudo mostrar el PDF',
  'Preparing the PDF…': 'Preparando el PDF…',
  'Preparing the PDF': 'Preparando el PDF',
  Added: 'Agregado',
  Edited: 'Editado',
  Removed: 'Eliminado',
  '{field} as signed': '{field}, al firmar',
  Now: 'Ahora',
  Remarks: 'Observaciones',
  'No paperwork yet': 'Aún no hay documentos',
  'Open a shipment and add its items. Its inventory, receipts and reports appear here.':
    'Abra un embarque y agregue sus artículos. Su inventario, sus recibos y sus informes aparecen aquí.',
  'Not downloaded yet': 'Aún sin descargar',
  'The paperwork is not all on this phone':
    'Faltan documentos en este teléfono',
  'Two phones signed for the same step. Both sets of documents are kept.':
    'Dos teléfonos firmaron el mismo paso. Se conservan los documentos de ambos.',
  'Nothing to sign yet': 'Aún no hay nada que firmar',
  'The inventory appears here once the shipment has an item.':
    'El inventario aparece aquí cuando el embarque tenga un artículo.',
  'Every item as it is now, in place of the signed inventory.':
    'Todos los artículos como están ahora, en lugar del inventario firmado.',
  'Changed after signing': 'Cambios después de firmar',
  'Paperwork · {name}': 'Documentos · {name}',
  'The list differs from what was signed':
    'La lista no coincide con lo firmado',
  'Review & sign': 'Revisar y firmar',
  'Sign a complete inventory': 'Firmar inventario completo',
  'Review the findings': 'Revisar los hallazgos',
  'Sign changes': 'Firmar cambios',
  'Go to check-off': 'Ir a verificar',
  'Before signing': 'Antes de firmar',
  'Start review': 'Empezar revisión',
  'This is a new inventory of every item. It names the one that it replaces, which is kept unchanged.':
    'Este es un inventario nuevo de todos los artículos. Nombra al que reemplaza, que se conserva sin cambios.',
  'Nothing needs attention before signing.':
    'No hay nada pendiente antes de firmar.',
  'What is signed now?': '¿Qué se firma ahora?',
  'Inventory only': 'Solo el inventario',
  'The goods stay with the customer until the pickup.':
    'Los bienes se quedan con el cliente hasta la recogida.',
  'Inventory and pickup': 'Inventario y recogida',
  '{name} takes custody, with no second walk.':
    '{name} recibe la custodia, sin otro recorrido.',
  'The crew takes custody, with no second walk.':
    'La cuadrilla recibe la custodia, sin otro recorrido.',
  'Next, the app shows only this paperwork, so you can hand the phone over. {first} signs first, then {second}.':
    'A continuación la app muestra solo estos documentos, para que pueda entregar el teléfono. Primero firma {first} y luego {second}.',
  'Sign without their pieces?': '¿Firmar sin sus piezas?',
  'Sign without': 'Firmar así',
  Signing: 'Firma',
  'Signing can’t go on. Please hand the phone back to the crew.':
    'No se puede seguir con la firma. Por favor, devuelva el teléfono a la cuadrilla.',
  'Please hand the phone back to the crew.':
    'Por favor, devuelva el teléfono a la cuadrilla.',
  'Leave signing': 'Salir de la firma',
  'The crew alone signs an exception report that records this. The hand-off stays open for that signature. Later hand-offs can go ahead, and will say that this one is not signed.':
    'Solo la cuadrilla firma un informe de excepciones que lo registra. El traspaso queda pendiente de esa firma. Los traspasos siguientes pueden hacerse, y dirán que este no está firmado.',
  'The crew alone signs an exception report that records this. The paperwork stays unsigned, and can be signed later.':
    'Solo la cuadrilla firma un informe de excepciones que lo registra. Los documentos quedan sin firmar y se pueden firmar después.',
  'Can’t sign': 'No puede firmar',
  'Who can’t sign?': '¿Quién no puede firmar?',
  'Why?': '¿Por qué?',
  'Refuses to sign': 'Se niega a firmar',
  'Is not here': 'No está aquí',
  'What happened (optional)': 'Qué pasó (opcional)',
  'Keep this to {count} characters': 'Use {count} caracteres como máximo',
  'The signatures are saved, but the link could not be made':
    'Las firmas se guardaron, pero no se pudo crear el enlace',
  'No PDF yet': 'Aún no hay PDF',
  'Making the PDF…': 'Creando el PDF…',
  'PDF saved on this phone': 'PDF guardado en este teléfono',
  'The signatures are saved, but the PDF could not be made':
    'Las firmas se guardaron, pero no se pudo crear el PDF',
  'Making {title}': 'Creando: {title}',
  Recorded: 'Registrado',
  'Share copy': 'Compartir copia',
  'Recorded as not signed': 'Registrado como no firmado',
  'Signed by both parties': 'Firmado por ambas partes',
  '{name} has custody.': '{name} tiene la custodia.',
  'Only the crew signed this report.': 'Solo la cuadrilla firmó este informe.',
  'Leave without signing?': '¿Salir sin firmar?',
  'Signatures given so far are discarded. Remarks are kept.':
    'Se descartan las firmas dadas hasta ahora. Las observaciones se conservan.',
  Stay: 'Seguir',
  Leave: 'Salir',
  'I am on the crew': 'Soy de la cuadrilla',
  'Crew: unlock': 'Cuadrilla: desbloquear',
  'Photo {number} of {count}': 'Foto {number} de {count}',
  Camera: 'Cámara',
  Gallery: 'Galería',
  Photos: 'Fotos',
  Taken: 'Tomada',
  'Added from the gallery': 'Agregada de la galería',
  'Zoom out': 'Alejar',
  'Zoom in': 'Acercar',
  'Remove photo': 'Quitar foto',
  'Previous photo': 'Foto anterior',
  'Next photo': 'Foto siguiente',
  'Remove this photo?': '¿Quitar esta foto?',
  'The photo': 'La foto',
  'Not every photo is on this phone yet.':
    'Aún no están todas las fotos en este teléfono.',
  'This photo has not reached this phone yet.':
    'Esta foto aún no llega a este teléfono.',
};
