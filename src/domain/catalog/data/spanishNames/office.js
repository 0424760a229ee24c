export default `
Desk | Escritorio
Desk, small | Escritorio chico
Desk, computer | Escritorio de computadora
Desk, with hutch | Escritorio con librero
Desk, executive | Escritorio ejecutivo
Desk, L-shaped | Escritorio en L
Desk, standing | Escritorio elevable
Desk, roll-top | Escritorio de cortina
Desk, secretary | Secreter
Desk, reception | Escritorio de recepción
Hutch, desk | Librero de escritorio
Desk return | Ala de escritorio
Desk riser | Elevador de escritorio
Armoire, computer | Armario de computadora
Credenza | Credenza
Table, conference | Mesa de juntas
Table, training | Mesa de capacitación
Table, drafting | Mesa de dibujo
Stand, printer | Mueble de impresora
Cart, AV | Carrito audiovisual
Cubicle panel | Panel de cubículo
Lectern | Podio
Showcase, retail | Vitrina de tienda
Chair, office | Silla de oficina
Chair, executive | Silla ejecutiva
Chair, gaming | Silla de videojuegos
Chair, guest | Silla de visitas
Chair, stacking | Silla apilable
Stool, drafting | Banco de dibujo
Mat, chair | Tapete para silla
Lamp, desk | Lámpara de escritorio
Whiteboard | Pizarrón blanco
Chalkboard | Pizarrón
Bulletin board | Tablero de corcho
File cabinet, 2 drawer | Archivero de 2 cajones | Archivero
File cabinet, 3 drawer | Archivero de 3 cajones
File cabinet, 4 drawer | Archivero de 4 cajones | Archivero alto
File cabinet, lateral | Archivero horizontal
File cabinet, fireproof | Archivero contra incendios
File, mobile pedestal | Archivero con ruedas
File, flat | Archivero de planos
Cabinet, supply | Gabinete de papelería
Mail sorter | Casillero de correo
Safe, small | Caja fuerte chica | Caja fuerte
Safe, floor | Caja fuerte de piso
Coin collection | Colección de monedas
Collection, paper | Colección de impresos
Computer, desktop | Computadora de escritorio | Computadora
Computer, all-in-one | Computadora todo en uno
Laptop | Laptop
Tablet | Tableta
Monitor | Monitor
Keyboard and mouse | Teclado y ratón
Printer | Impresora
Printer, 3D | Impresora 3D
Laser cutter | Cortadora láser
Plotter | Plóter
Copier | Copiadora
Scanner | Escáner
Fax machine | Fax
Shredder | Trituradora de papel
Typewriter | Máquina de escribir
Laminator | Laminadora
Paper cutter | Guillotina
Router, network | Router de internet
Server, computer | Servidor
Rack, server | Rack de servidores
Battery backup | Batería de respaldo
Transformer | Transformador
Telephone | Teléfono
Cash register | Caja registradora
TV, 40 to 59 in | TV de 40 a 59 pulg. | TV
TV, up to 39 in | TV de hasta 39 pulg. | TV chica
TV, 60 to 74 in | TV de 60 a 74 pulg. | TV grande
TV, 75 to 100 in | TV de 75 a 100 pulg.
TV, tube | TV de tubo
TV, rear projection | TV de retroproyección
Projector | Proyector
DVD player | Reproductor de DVD
VCR | Videocasetera
Cable box | Caja de cable
Game console | Consola de videojuegos
VR headset | Visor de realidad virtual
Racing simulator | Simulador de carreras
Stereo system | Equipo de sonido | Estéreo
Stereo, console | Estéreo de consola
Receiver, stereo | Receptor de audio
Turntable | Tocadiscos
Gramophone | Gramófono
CD player | Reproductor de CD
Speaker, bookshelf | Bocina chica | Bocina
Speaker, floor | Bocina de piso
Subwoofer | Subwoofer
Soundbar | Barra de sonido
Radio | Radio
Radio, floor model | Radio de piso
Radio, ham | Equipo de radioaficionado
Karaoke machine | Karaoke
Camera | Cámara
Camcorder | Videocámara
Security system | Sistema de seguridad
Monitor, baby | Monitor de bebé
Drone | Dron
Mount, TV | Soporte de TV
Screen, projector | Pantalla de proyector
Stand, speaker | Base de bocina
Satellite dish | Antena parabólica
Antenna, TV | Antena de TV
Records, vinyl | Discos de vinilo
Discs and tapes | Discos y casetes
Piano, upright | Piano vertical | Piano
Piano, spinet | Piano espineta
Piano, baby grand | Piano de cuarto de cola
Piano, grand | Piano de cola
Piano, player | Pianola
Piano, digital | Piano digital
Keyboard, music | Teclado musical
Organ | Órgano
Harpsichord | Clavecín
Guitar, acoustic | Guitarra acústica | Guitarra
Guitar, electric | Guitarra eléctrica
Guitar, bass | Bajo eléctrico
Amplifier, guitar | Amplificador de guitarra
Banjo | Banjo
Mandolin | Mandolina
Ukulele | Ukelele
Violin | Violín
Cello | Violonchelo
Double bass | Contrabajo
Harp | Arpa
Accordion | Acordeón
Trumpet | Trompeta
Trombone | Trombón
French horn | Corno francés
Tuba | Tuba
Saxophone | Saxofón
Clarinet | Clarinete
Bagpipes | Gaita
Flute | Flauta
Mixer, audio | Mezcladora de audio
Speaker, PA | Bocina profesional
Drum set | Batería musical
Drum set, electronic | Batería electrónica
Drum, hand | Tambor de mano
Xylophone | Xilófono
Bench, piano | Banco de piano
Stand, music | Atril
Sewing machine | Máquina de coser
Sewing machine, cabinet | Máquina de coser con mueble | Mueble de costura
Quilting frame | Bastidor para colchas
Knitting machine | Máquina de tejer
Sewing box | Costurero
Form, dressmaker's | Maniquí de costura | Maniquí
Loom | Telar
Table, craft | Mesa de manualidades
Cart, craft | Carrito de manualidades
Cutting machine | Máquina de corte
Heat press | Prensa térmica
Easel | Caballete de pintor
Pottery wheel | Torno de alfarero
Kiln | Horno de cerámica
Telescope | Telescopio
Binoculars | Binoculares
Microscope | Microscopio
Tripod | Trípode
Lighting kit, photo | Luces de fotografía
Metal detector | Detector de metales
Brewing kit | Equipo para hacer cerveza
Aquarium, small | Pecera chica
Aquarium, large | Pecera grande
Stand, aquarium | Mueble de pecera
Terrarium | Terrario
Crate, dog | Jaula de perro
Carrier, pet | Transportadora de mascota
Bed, pet | Cama de mascota
Cat tree | Torre para gatos
Litter box | Arenero de gato
Cage, bird | Jaula de pájaros
Cage, small animal | Jaula de animal pequeño
Ramp, pet | Rampa de mascota
Feeder, pet | Comedero de mascota
`;
