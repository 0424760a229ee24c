export default `
Sofa, 3 cushion | Sofá de 3 plazas | Sofá
Sofa, 4 cushion | Sofá de 4 plazas
Sofa, loveseat | Sofá de 2 plazas
Sofa, sectional | Sofá seccional | Seccional
Sofa, sectional piece | Pieza de seccional
Sofa, sleeper | Sofá cama
Sofa, reclining | Sofá reclinable
Loveseat, reclining | Sofá reclinable de 2 plazas
Sofa, with chaise | Sofá con diván
Sofa, rattan | Sofá de ratán
Futon | Futón
Chaise lounge | Diván
Seating, home theater | Butacas de cine en casa
Cushions, sofa | Cojines de sofá
Chair, arm | Sillón
Chair, overstuffed | Sillón acolchado
Chair, occasional | Silla decorativa
Chair, recliner | Sillón reclinable | Reclinable
Chair, rocking | Mecedora
Chair, wingback | Sillón orejero
Chair, straight | Silla
Chair, swivel | Silla giratoria
Chair and a half | Sillón ancho
Chair, papasan | Silla papasan
Chair, wicker | Silla de mimbre
Chair, bean bag | Puf
Chair, massage | Sillón de masaje
Chair, hanging | Silla colgante
Chair, butterfly | Silla mariposa
Ottoman | Otomana
Ottoman, storage | Otomana con baúl
Footstool | Reposapiés
Stool | Taburete
Bench | Banca
Pew | Banca de iglesia
Cushion, floor | Cojín de piso
Table, coffee | Mesa de centro
Table, end | Mesa lateral
Table, console | Mesa consola | Consola
Table, occasional | Mesa auxiliar
Tables, nesting | Mesas nido
Table, drop leaf | Mesa de alas abatibles
Table, half round | Mesa de media luna
Table, library | Mesa de biblioteca
Table, game | Mesa de juegos
Table, TV tray | Mesita plegable de TV
Table top, glass | Cubierta de vidrio
Table top, marble | Cubierta de mármol
Table base | Base de mesa
Stand, plant | Base para plantas
Stand, telephone | Mesita de teléfono
Pedestal | Pedestal
Bookcase | Librero
Bookcase, small | Librero chico
Bookcase, barrister | Librero con puertas de vidrio
Bookshelf, section | Sección de librero
Shelf, ladder | Estante de escalera
Shelf, cube | Estante de cubos
Shelf, wall | Repisa de pared
Rack, spice | Especiero
Shelf, corner | Estante esquinero
Shelves, loose | Repisas sueltas
Etagere | Estantería abierta
Cabinet, curio | Vitrina de adornos | Vitrina
Cabinet, accent | Gabinete decorativo
Cabinet, apothecary | Cajonera de boticario
Cabinet, record | Mueble para discos
Cabinet, stereo | Mueble para estéreo
Stand, TV | Mueble de TV
Entertainment center | Centro de entretenimiento | Centro de TV
Wall unit | Mueble de pared
Rack, media | Estante para CD y DVD
Rack, magazine | Revistero
Rack, quilt | Perchero para colchas
Room divider | Biombo
Trunk | Baúl
Chest, storage | Arcón
Hall tree | Perchero con banca
Rack, coat | Perchero
Stand, umbrella | Paragüero
Bench, entry | Banca de entrada
Cabinet, shoe | Zapatera cerrada
Lamp, table | Lámpara de mesa
Lamp, floor | Lámpara de pie
Lamp, arc | Lámpara de arco
Lamp, stained glass | Lámpara de vitral
Lampshade | Pantalla de lámpara
Chandelier | Candil
Light fixture | Lámpara de techo
Sconce | Lámpara de pared
Lantern | Farol
Sign, neon | Letrero de neón
Picture, framed | Cuadro enmarcado | Cuadro
Picture, large | Cuadro grande
Painting, original | Pintura original
Mirror, wall | Espejo de pared | Espejo
Mirror, large | Espejo grande
Tapestry | Tapiz
Shadow box | Marco tipo vitrina
Diploma, framed | Diploma enmarcado
Wall decor | Adorno de pared
Sculpture | Escultura
Figurines | Figuritas
Vase, floor | Jarrón de piso
Globe | Globo terráqueo
Basket | Canasta
Candelabra | Candelabro
Taxidermy mount | Animal disecado
Model, display | Modelo a escala
Altar, home | Altar
Spinning wheel | Rueca
Plant, artificial | Planta artificial
Plant, potted | Planta en maceta
Clock, grandfather | Reloj de pie
Clock, grandmother | Reloj de pie chico
Clock, wall | Reloj de pared
Clock, mantel | Reloj de repisa
Fireplace, electric | Chimenea eléctrica
Fireplace tools | Utensilios de chimenea
Screen, fireplace | Pantalla de chimenea
Mantel | Repisa de chimenea
Rack, firewood | Leñero
Stove, wood | Estufa de leña
Rug, large | Alfombra grande | Alfombra
Rug, small | Tapete chico
Rug, runner | Tapete de pasillo
Rug, oriental | Alfombra oriental
Rug, hide | Tapete de piel
Pad, rug | Bajoalfombra
Curtain rods | Cortineros
Curtains | Cortinas
Blinds | Persianas
`;
