export default `
straight chair | silla
dining chair | silla
chair | silla, asiento
armchair | sillón, butaca, butacón, poltrona, silla de brazos, silla con brazos, sillón individual, sofá individual, sillón de una plaza
sofa | sofá, sillón, mueble de sala, sillón grande, sillón largo, sillón de tres plazas, sillón de tres, sofá de tres plazas, canapé, caucho, juego de sala, mueble
lounge chair | sillón de descanso
chair | sillón
loveseat | sofá de dos plazas, sillón de dos plazas, sillón de dos, sofá de dos, sillón doble, confidente, sofá de dos puestos, sofá de dos asientos
sectional | seccional, sala seccional, sala esquinera, sofá esquinero, sillón esquinero, sofá en L, sillón en L, sala en L, sala modular, sofá modular, sillón seccional, sofá seccional
sleeper sofa | sofá cama, sillón cama, sofacama
recliner | reclinable, sillón reclinable, silla reclinable, butaca reclinable, reposet, reclinador, reclinadora
rocking chair | mecedora, silla mecedora, sillón mecedor, mecedor, balance, sillón de balance, balancín
wing chair | sillón orejero, sillón de orejas, orejero
chaise lounge | diván, cheslón, chaise
bean bag | puf de bolitas, sillón puf, pera, fiaca
ottoman | otomana, otomano, puf, puff, taburete tapizado
footstool | reposapiés, descansapiés, escabel, banquito para pies, posapiés, apoyapiés
stool | taburete, banquito, banquillo, banqueta, butaco
bench | banca, banco, banqueta
bar stool | banco de barra, banco de bar, banco alto, silla de barra, silla de bar, silla alta de bar, periquera, banco de cocina, banqueta de bar, banco de cantina, banco para barra, banco, taburete alto, taburete de bar
pew | banca de iglesia, banco de iglesia
sofa cushions | cojín, almohadón, cojín de sofá
table | mesa
coffee table | mesa de centro, mesita de centro, mesa de café, mesita de café, mesa de sala, mesita de sala, mesa ratona, mesa central
end table | mesita, mesa lateral, mesita lateral, mesa auxiliar, mesita auxiliar, mesa de esquina, mesa esquinera, mesita esquinera, mesa de lado, mesita de lado
console table | consola, mesa consola, mesa de entrada, mesa de pasillo, recibidor
nesting tables | mesas nido, mesas anidadas
tray table | mesa de bandeja, mesita plegable
table base | base de mesa, patas de mesa
glass top | vidrio de mesa, cristal de mesa, cubierta de vidrio, tope de cristal, vidrio, cristal
marble slab | cubierta de mármol, tope de mármol, plancha de mármol
plant stand | macetero de pie, portamacetas, base para planta
bookcase | librero, librera, estante, estantería, biblioteca, librería, estante de libros, estante para libros, estantero
shelving | estante, estantería, anaquel, estante de garaje, tablillero
wall shelf | repisa, tablilla, repisa flotante
loose shelves | entrepaño, baldas
corner shelf | esquinero, rinconera, esquinera
cube organizer | organizador de cubos, estante de cubos
curio | vitrina, cristalera, exhibidor, curiosera
cabinet | gabinete, mueble, armario
TV stand | mueble de tele, mueble de la tele, mueble de televisión, mueble para tele, mueble de TV, mueble para TV, mueble de televisor, mesa de tele, mesa de la tele, mesa de televisión, base de tele, modular de tele, rack de TV, rack de tele, rack de televisión
entertainment center | centro de entretenimiento, mueble de entretenimiento, modular
wall unit | mueble de pared, mueble modular
magazine rack | revistero
room divider | biombo, mampara, separador de ambientes, divisor de cuarto
trunk | baúl, cofre, arcón
cedar chest | baúl de cedro, cofre de cedro
coat rack | perchero, percha de pie, sombrerera
umbrella holder | paragüero
shoe rack | zapatera, zapatero, estante de zapatos, organizador de zapatos
lamp | lámpara, velador, veladora
table lamp | lámpara de mesa, lámpara de buró, lámpara de noche, lamparita
floor lamp | lámpara de pie, lámpara de piso, lámpara parada, lámpara de pedestal, lámpara de suelo
lampshade | pantalla de lámpara
chandelier | candil, araña, lámpara de araña, candelabro de techo, lámpara colgante
light fixture | lámpara de techo, plafón, luminaria
sconce | aplique, arbotante, lámpara de pared
lantern | linterna, farol, quinqué
neon sign | letrero, anuncio luminoso, rótulo
picture | cuadro, foto, fotografía, retrato, marco, portarretrato, póster, afiche, lámina
painting | pintura, óleo, obra de arte, lienzo, acuarela
mirror | espejo, luna
floor mirror | espejo de cuerpo entero, espejo de cuerpo completo, espejo de pie, espejo de piso
tapestry | tapiz, gobelino
trophies | trofeo, título enmarcado
wall decor | adorno de pared, crucifijo, cruz
sculpture | escultura, estatua, busto, virgen, santo
figurines | figura, figurita, figurilla, adorno, estatuilla, centro de mesa
vase | florero, jarrón, búcaro, tibor
globe | globo terráqueo, mapamundi
basket | canasta, canasto, cesta, cesto
candelabra | candelabro, candelero, portavelas
deer head | cabeza de venado, animal disecado, cuernos
model ship | maqueta, barco a escala
plant | planta, mata
artificial plant | árbol artificial, flores artificiales, planta de plástico, planta de mentira
clock | reloj
grandfather clock | reloj de pie, reloj de péndulo, reloj de piso, reloj de abuelo, reloj del abuelo
fireplace | chimenea
wood stove | estufa de leña, calentón de leña
firewood rack | leñera, leñero
rug | alfombra, carpeta, tapete, moqueta
small rug | tapetito, felpudo, estera, petate
curtains | cortina
curtain rods | cortinero, tubo de cortina, palo de cortina, barra de cortina, varilla de cortina
blinds | persiana
bed | cama
full bed | cama matrimonial, cama de matrimonio, cama de dos plazas, cama doble
twin bed | cama individual, cama sencilla, cama de una plaza, cama gemela, cama personal
canopy bed | cama con dosel, cama de dosel, cama de postes, cama de cuatro postes, cama de pilares
bunk bed | litera, camarote, cama litera, cucheta, cama de dos pisos, cama marinera
trundle bed | cama nido, cama canguro
daybed | cama de día, cama diván
Murphy bed | cama abatible, cama de pared
rollaway bed | catre, cama plegable, cama plegadiza
mattress | colchón, matre, matres, matress
air mattress | colchón inflable, colchón de aire, cama de aire, cama inflable
futon pad | colchoneta
mattress topper | cubrecolchón, sobrecolchón
box spring | somier, sommier, base de cama, base de la cama, base de colchón, base del colchón, box de cama, boxspring, esprín, bastidor, tambor de cama
headboard | cabecera, cabecero, respaldo de cama, espaldar, espaldar de cama, cabezal, respaldar
footboard | piecera, piecero, pie de cama, pie de la cama
bed rails | larguero, riel, rieles de cama, barandal de cama, barandas de cama
bed slats | tablas de cama, tablas de la cama, travesaños
bed frame | marco de cama, armazón de cama, estructura de cama, marco de la cama
dresser | cómoda, tocador, gavetero, buró con espejo, coqueta, credenza de recámara
chest of drawers | cajonera, gavetero, chifonier, chiforrober, chifonié, cómoda alta, semanario, mueble de cajones
drawers | cajonera
nightstand | buró, mesa de noche, mesita de noche, mesa de luz, mesita de luz, nochero, mesilla, mesilla de noche, velador, veladora
armoire | ropero, armario, clóset, guardarropa, escaparate, placard, chifforobe, armario de ropa
jewelry box | joyero, alhajero, caja de joyas, joyas
vanity | tocador, peinador, peinadora, coqueta, mesa de maquillaje
bedding | ropa de cama, cobija, edredón, colcha, sábana, frazada, manta, cobertor, frisa
pillows | almohada
garment rack | perchero de ropa, burro de ropa, rack de ropa, tubo de ropa
garment bag | portatrajes, bolsa para trajes, funda de ropa
fur coat | abrigo de piel
wedding gown | vestido de novia, traje de novia
suitcase | maleta, valija, veliz, petaca, equipaje
carry-on suitcase | maleta de mano, equipaje de mano
briefcase | maletín, portafolio
duffel bag | bolsa de lona, maleta de lona, bolso, tula, bolsa marinera
backpack | mochila, morral, bulto escolar, salveque
footlocker | baúl militar, cajón militar
military gear | equipo militar, uniformes
bag | bolsa, costal, saco, funda
crib | cuna, cama de bebé, cama cuna
bassinet | moisés, bambineto, cunita, minicuna
toddler bed | cama de niño, cama infantil, camita
changing table | cambiador, mesa para cambiar, mudador, cambiador de pañales
glider | mecedora de lactancia, sillón de lactancia
high chair | silla alta, silla de bebé, silla de comer, silla para comer, periquera, trona, sillita de comer
playpen | corral, corralito, cuna de viaje, cuna portátil, corral de bebé
stroller | carriola, carreola, coche de bebé, cochecito, carrito de bebé, coche, carruaje
car seat | asiento de carro, silla de carro, asiento de bebé, portabebé, autoasiento, asiento para carro, silla para carro, silla de auto, asiento protector
baby bouncer | brincolín de bebé, saltarín, silla vibradora
baby walker | andadera, andador de bebé, caminador de bebé
baby gate | reja de bebé, puerta de seguridad, barrera de bebé
diaper pail | bote de pañales
potty chair | bacinica, bacinilla, orinal
toy chest | juguetero, baúl de juguetes, juguete, cajón de juguetes
dollhouse | casa de muñecas, casita de muñecas, casa de Barbie
doll stroller | carrito de muñecas, carriola de muñecas
play kitchen | cocinita, cocina de juguete
rocking horse | caballito, caballo de madera, caballito mecedor, caballo mecedor
train set | tren eléctrico, tren de juguete, trenecito
stuffed animal | peluche, oso de peluche, muñeco de peluche
board games | juegos de mesa, rompecabezas
hamper | cesto de ropa sucia, canasto de ropa sucia, canasta de ropa sucia, bote de ropa sucia, cesta de ropa sucia, cesto de ropa
medicine cabinet | botiquín
towel rack | toallero
scale | báscula, pesa de baño, balanza
wastebasket | papelera, cesto de basura, cesto de papeles
hair dryer | secadora de pelo, secador de pelo, secadora de cabello
barber chair | silla de barbero, sillón de barbero, silla de estética
hospital bed | cama de hospital, cama clínica, cama de posiciones
wheelchair | silla de ruedas, sillón de ruedas
walker | andador, andadera, caminador, burrito
crutches | muleta, bastón
bedside commode | cómodo, silla cómodo, silla con inodoro
oxygen concentrator | concentrador de oxígeno, máquina de oxígeno, tanque de oxígeno
massage table | camilla, camilla de masaje, cama de masaje
dining table | mesa de comedor, mesa del comedor, mesa de comer, comedor
table leaf | extensión de mesa, hoja de mesa, extensión de la mesa
dining set | juego de comedor, comedor, antecomedor, comedor completo
buffet | aparador, trinchador, bufetero, bufetera, bufé, trinchero, seibó, trinche
china cabinet | chinero, chinera, vitrina, trastero, vajillero, locero, vitrina de comedor, platera
bar cart | carrito de bar, carrito de servicio, carrito de té
bar cabinet | cantina, licorera, mueble bar
home bar | barra
wine rack | cava, botellero, vinera, portabotellas, estante de vinos
silverware | cubiertos, cubertería, platería
china set | vajilla, loza, porcelana, platos, cristalería, trastes, copas, vasos
breakfast nook | desayunador
island | isla
pantry | alacena, despensa, despensero
trash can | bote de basura, basurero, zafacón, caneca, tacho, cubo de basura, lata de basura, tacho de basura, bote de la basura, tambo de basura, pipote, latón de basura
step stool | escalerita, banco escalera, banquito de escalón, escalón
pots and pans | ollas y sartenes, olla, sartén, cazuela, cacerola, caldero, batería de cocina, comal, paila, vaporera, tamalera
dish rack | escurridor, escurreplatos
cutting board | tabla de picar, tabla de cortar
desk | escritorio, pupitre, mesa de estudio
L-shaped desk | escritorio en L, escritorio esquinero, escritorio de esquina
standing desk | escritorio de pie, escritorio elevable
roll-top desk | escritorio de cortina, escritorio de persiana
secretary desk | secreter
conference table | mesa de juntas, mesa de reuniones, mesa de conferencias
drafting table | restirador, mesa de dibujo
cubicle panel | cubículo, panel divisor
lectern | podio, atril, púlpito
display counter | mostrador
office chair | silla de oficina, silla de escritorio, silla giratoria, silla secretarial, silla de computadora, silla con ruedas, silla de rueditas, sillón de oficina
gaming chair | silla gamer, silla de videojuegos
whiteboard | pizarrón blanco, pizarra blanca, pintarrón
chalkboard | pizarrón, pizarra, tablero
cork board | tablero de corcho, pizarrón de corcho, corcho
file cabinet | archivero, archivador, archivo, gabinete de archivos, fichero
safe | caja fuerte, caja de seguridad, caja de caudales
coin collection | colección de monedas, monedas
stamp collection | colección de estampillas, colección de sellos
box | caja, cartón, caja de cartón, caja de mudanza
wardrobe box | caja ropero, caja de ropero, caja armario, caja guardarropa, caja de ropa colgada, caja clóset, caja de clóset, caja para colgar ropa, caja de armario, ropero de cartón, clóset de cartón
dish barrel | barril de loza
crate | huacal, guacal, cajón de madera, caja de madera, jaba, embalaje de madera
pallet | tarima, paleta, palé, estiba
bundle | bulto, atado, paquete, manojo, amarre
poster tube | tubo para planos, tubo de cartón
tote | caja de plástico, caja plástica, contenedor, tina de plástico, bote de plástico, envase plástico, recipiente, bin de plástico
`;
