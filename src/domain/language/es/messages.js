export default {
  'The server cannot be reached. Try again when you have a signal.':
    'No hay conexión con el servidor. Intente de nuevo cuando tenga señal.',
  'The server answered with error {status}. Try again later.':
    'El servidor respondió con el error {status}. Intente más tarde.',
  'This phone’s records were saved by a newer version of the app. Update the app to open them.':
    'Los registros de este teléfono se guardaron con una versión más nueva de la app. Actualícela para abrirlos.',
  'You were signed out. Sign in again to go on.':
    'Se cerró su sesión. Inicie sesión de nuevo para seguir.',
  Date: 'Fecha',
  'Camera access is off. Allow it in Settings, or choose a photo from the gallery.':
    'La cámara no tiene permiso. Permítala en Ajustes o elija una foto de la galería.',
  'No camera is available. Choose a photo from the gallery instead.':
    'No hay cámara disponible. Elija una foto de la galería.',
  'This device is out of storage. Free some space and try again.':
    'Este dispositivo no tiene espacio. Libere un poco e intente de nuevo.',
  'This document needs a font that the browser has not saved yet. Connect once and open it again.':
    'Este documento necesita un tipo de letra que el navegador aún no guardó. Conéctese una vez y ábralo de nuevo.',
  'Moving Inventory is open in another tab. Close that tab, then reload this one.':
    'Moving Inventory está abierto en otra pestaña. Ciérrela y vuelva a cargar esta.',
  'Browsers keep data only for secure pages. Open this address with https.':
    'Los navegadores solo guardan datos de páginas seguras. Abra esta dirección con https.',
  'No mail app is set up on this device. Share the link instead.':
    'Este dispositivo no tiene una app de correo configurada. Comparta el enlace.',
  'That file is not a photo that this device can read.':
    'Ese archivo no es una foto que este dispositivo pueda leer.',
  'The preview stopped.': 'La vista previa se detuvo.',
  'The photo could not be added.': 'No se pudo agregar la foto.',
  'Page {number} of {count}': 'Página {number} de {count}',
  'Document pages': 'Páginas del documento',
  'Storage failed.': 'Falló el almacenamiento.',
  'Storage did not load. Reload the page.':
    'El almacenamiento no cargó. Vuelva a cargar la página.',
  Packer: 'Empacador',
  Driver: 'Chofer',
  Admin: 'Administrador',
  'Sending your work': 'Enviando su trabajo',
  'This ends by itself once your photos and paperwork are sent.':
    'Termina solo cuando se envíen sus fotos y documentos.',
  'Shipment {number} could not be downloaded. {reason}':
    'No se pudo descargar el embarque {number}. {reason}',
  'Shipment {number} could not be sent again. {reason}':
    'No se pudo reenviar el embarque {number}. {reason}',
  'A signed document arrived damaged. Sync again.':
    'Un documento firmado llegó dañado. Sincronice de nuevo.',
  'A change could not be sent. {reason}':
    'No se pudo enviar un cambio. {reason}',
  'The server’s answer made no sense. This network may need a sign-in of its own.':
    'La respuesta del servidor no se entiende. Puede que esta red pida su propio inicio de sesión.',
  'The answer did not come from your carrier’s server. This network may need a sign-in of its own.':
    'La respuesta no vino del servidor de su transportista. Puede que esta red pida su propio inicio de sesión.',
  'Sign in again. Your work is safe on this phone.':
    'Inicie sesión de nuevo. Su trabajo está a salvo en este teléfono.',
  'A signed document’s PDF could not be made. Free some space and try again.':
    'No se pudo crear el PDF de un documento firmado. Libere espacio e intente de nuevo.',
  'Your unsent work is still on this phone. {reason}':
    'Su trabajo sin enviar sigue en este teléfono. {reason}',
  'You were removed from the crew. Any unsent work has gone to your carrier’s admin, and this phone no longer holds your shipments.':
    'Lo quitaron de la cuadrilla. El trabajo sin enviar pasó al administrador de su transportista, y este teléfono ya no guarda sus embarques.',
  'That sign-in page was out of date. Sign in again.':
    'Esa página de inicio de sesión ya no servía. Inicie sesión de nuevo.',
  'That address is not a Moving Inventory server.':
    'Esa dirección no es un servidor de Moving Inventory.',
  'You have just chosen your password, so it is not needed.':
    'Acaba de elegir su contraseña, así que no hace falta.',
  Password: 'Contraseña',
  'No password yet, or forgot it? Ask your carrier’s admin for a link.':
    '¿No tiene contraseña o la olvidó? Pídale un enlace al administrador de su transportista.',
  'Choose a password': 'Elija una contraseña',
  'Welcome, {name}.': 'Le damos la bienvenida, {name}.',
  'New password': 'Contraseña nueva',
  'At least {count} characters.': 'Al menos {count} caracteres.',
  'Set password': 'Guardar contraseña',
  'Your password is set': 'Su contraseña quedó guardada',
  'Open Moving Inventory and sign in as {email}.':
    'Abra Moving Inventory e inicie sesión como {email}.',
  'Your carrier’s server address is {address}.':
    'La dirección del servidor de su transportista es {address}.',
  'Open it in this browser': 'Abrirlo en este navegador',
  'Already chosen your password?': '¿Ya eligió su contraseña?',
  'That did not work': 'No funcionó',
  Place: 'Lugar',
  'Nothing here is real. Tap Add item and start a roll in any color, from 1. Then tap a tile, or say “Den: armchair with a torn seat and two lamps”. When you have a few items, try Review & sign.':
    'Nada de esto es real. Toque Agregar artículo y empiece un rollo de cualquier color, desde el 1. Luego toque un cuadro, o diga “Sala: sillón con el asiento roto y dos lámparas”. Cuando tenga algunos artículos, pruebe Revisar y firmar.',
};
