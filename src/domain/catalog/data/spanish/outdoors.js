export default `
paint cans | botes de pintura, latas de pintura, cubetas de pintura
locker | casillero, lóquer, taquilla
hard case | estuche
barrel | barril, tambo, tonel, barrica
folding table | mesa plegable, mesa plegadiza, tablón, mesa de doblar
folding chair | silla plegable, silla plegadiza, silla de tijera, silla de doblar
recycling bin | bote de reciclaje
cart | carrito, carro
shopping cart | carrito de compras, carrito del mandado, carrito de mandado, carrito de supermercado, carrito del súper
christmas tree | árbol de navidad, arbolito, pino de navidad, arbolito de navidad, árbol navideño, pino navideño
holiday decorations | adornos de navidad, adornos navideños, decoraciones, decoración, luces de navidad, esferas
nativity | nacimiento, pesebre, belén
wreath | corona, guirnalda
gift wrap | papel de regalo
workbench | banco de trabajo, mesa de trabajo, banco de carpintero, banca de trabajo
toolbox | caja de herramientas, herramienta, caja para herramientas
tool chest | gabinete de herramientas, carro de herramientas, carrito de herramientas, baúl de herramientas, cajonera de herramientas
sawhorse | burro, caballete de trabajo, burro de madera, burro de trabajo
vise | tornillo de banco, prensa de banco, morsa
anvil | yunque
ladder | escalera, escalera de tijera, escalera de mano
extension ladder | escalera de extensión, escalera extensible, escalera telescópica
scaffold | andamio
hand truck | diablito, diablo, carretilla de mano, carrito de carga, carretilla de carga, troquita, yegua, carrucha
work light | lámpara de trabajo, reflector
extension cords | extensión, extensión eléctrica, alargador, cuerda, soga, mecate
level | nivel
sledgehammer | marro, mazo, mandarria, almádena, martillo, barreta
axe | hacha, machete, pico, talacho, zapapico
tarp | lona
moving blankets | cobijas de mudanza, colchonetas de mudanza, mantas de mudanza
lumber | tabla, tablones, triplay, barrotes, maderos
pipes | tubo, tubería
door | puerta, ventana
bathtub | tina, bañera, tina de baño, bañadera
toilet | inodoro, taza de baño, excusado, retrete, lavabo, lavamanos
tiles | azulejo, loseta, baldosa, mosaico
fire extinguisher | extintor, extinguidor, matafuego
gas can | bidón, galón de gasolina, bote de gasolina, tanque de gasolina
saw | sierra, serrucho, segueta
table saw | sierra de mesa, sierra de banco
miter saw | ingletadora, ingleteadora, sierra de inglete
band saw | sierra cinta, sierra de cinta, sierra de banda, sinfín
jigsaw | caladora, sierra sable
tile saw | cortadora de azulejo, cortadora de loseta
drill press | taladro de banco, taladro de columna, taladro de pedestal
power drill | taladro, rotomartillo, barrena, herramienta eléctrica
nail gun | clavadora, pistola de clavos, engrapadora
lathe | torno
planer | cepilladora, cepillo eléctrico
jointer | canteadora
wood router | rebajadora, ruteadora
sander | lijadora
grinder | esmeril, esmeriladora, amoladora
milling machine | fresadora
compressor | compresor, compresora, compresor de aire
welder | soldadora, máquina de soldar, planta de soldar, soldador
generator | generador, planta eléctrica, planta de luz
pressure washer | hidrolavadora, lavadora a presión, máquina de presión, lavadora de presión, hidrolimpiadora, máquina de lavar a presión
paint sprayer | pistola de pintura, máquina de pintar
cement mixer | revolvedora, mezcladora, mezcladora de cemento, hormigonera, trompo
water pump | bomba, bomba de agua
shop press | prensa, prensa hidráulica
solar panel | panel solar, placa solar
tire | llanta, goma, neumático, rin, rueda, caucho
floor jack | gato hidráulico, gato de carro, gata hidráulica, gato de piso
ramps | rampa
engine hoist | pluma, grúa de motor, tecle
battery charger | cargador, cargador de batería
roof rack | portaequipaje, canastilla, parrilla de techo
auto parts | autopartes, refacciones, repuestos, piezas de carro, partes de carro, defensa
motorcycle | motocicleta, moto, motora
dirt bike | moto de cross, moto de tierra, motocross
moped | motoneta, pasola, ciclomotor
ATV | cuatrimoto, cuadriciclo, cuatriciclo, fourtrack, cuadrimoto
golf cart | carrito de golf, carro de golf
snowmobile | moto de nieve, motonieve
jet ski | moto acuática, moto de agua
trailer | remolque, traila, tráiler, carretón
camper | casa rodante, caravana
lawn mower | podadora, cortacésped, cortadora de césped, cortadora de pasto, cortadora de zacate, cortadora de grama, máquina de cortar pasto, máquina de cortar zacate, máquina de cortar grama, máquina de cortar césped, máquina de cortar yarda, máquina de cortar la yarda, máquina de cortar hierba, máquina de la yarda, máquina de yarda, máquina de zacate, máquina del zacate, máquina de pasto, máquina de podar, cortagrama, cortapasto, segadora, podadora de pasto, podadora de césped, zacatera, cortadora, cortadora de yarda, podadora de yarda
riding mower | tractor, tractorcito, tractor podador, tractor cortacésped, podadora de montar, tractor de jardín, podadora tractor
weed eater | desbrozadora, güira, güiro, desmalezadora, guadaña, guadañadora, bordeadora, desyerbadora, orilladora, chapeadora, huira
hedge trimmer | cortasetos, podadora de arbustos, cortadora de arbustos
edger | orilladora
leaf blower | sopladora, soplador, sopladora de hojas, soplador de hojas, blogüer
snow blower | quitanieves, sopladora de nieve, soplador de nieve, máquina de nieve, máquina para la nieve, removedor de nieve
chainsaw | motosierra, sierra de cadena
tiller | motocultor, cultivadora, arado
chipper | astilladora, trituradora de ramas
log splitter | partidor de leña, rajadora de leña
garden tools | herramientas de jardín, herramientas de yarda, herramientas de la yarda, azadón, azada
shovel | pala
rake | rastrillo, escoba de jardín
pruners | tijeras de podar, tijeras de jardín
wheelbarrow | carretilla, carreta
spreader | esparcidor, abonadora
garden sprayer | fumigadora, rociador, aspersor, bomba de fumigar
watering can | regadera
hose | manguera
hose reel | carrete de manguera, enrollador de manguera, portamanguera
composter | compostador, compostera
trellis | enrejado, celosía
fencing | cerca, cerco, malla, valla, reja, verja
greenhouse | invernadero
storage shed | cobertizo, caseta, casita de herramientas
doghouse | casa de perro, casita de perro, casa del perro, casa para perro, caseta de perro
chicken coop | gallinero
rabbit hutch | conejera
beehive | colmena
clothesline | cordel, lazo de ropa
picnic table | mesa de picnic, mesa de campo
patio set | juego de patio, juego de jardín, juego de terraza, muebles de patio, muebles de jardín
beach chair | silla de playa
sun lounger | camastro, tumbona, reposera, asoleadora, silla de alberca, silla de piscina
swing | columpio, hamaca de porche
hammock | hamaca, chinchorro
umbrella | sombrilla, paraguas, quitasol
umbrella base | base de sombrilla, base de la sombrilla
gazebo | glorieta, kiosco, quiosco
awning | toldo
pop-up canopy | carpa, toldo plegable
grill | asador, parrilla, barbacoa, parrillera, barbiquiú, asador de carne
charcoal grill | asador de carbón, parrilla de carbón, anafre, brasero
smoker | ahumador, ahumadora
outdoor griddle | plancha de asar, plancha de gas, disco de asar
propane tank | tanque de gas, tanque de propano, cilindro de gas, bombona, garrafa, pipeta de gas, tambo de gas
fire pit | fogata, fogatero, fogón de patio, hoguera
planter | macetero, jardinera, macetón, matera, matero, maceta grande
flower pot | maceta, tiesto
birdbath | bebedero de pájaros, baño de pájaros, fuente de pájaros
bird feeder | comedero de pájaros, casita de pájaros, casa de pájaros
fountain | fuente
gnome | gnomo, duende
sundial | reloj de sol
string lights | luces, serie de luces, antorcha
flagpole | asta, asta de bandera, bandera
weather vane | veleta
mailbox | buzón
pavers | adoquín, ladrillo
swing set | columpios, juego de columpios, juegos infantiles
slide | resbaladilla, tobogán, resbaladero, chorrera, resbaladera, rodadero, deslizador, canal
playhouse | casita, casita de juegos, casita de niños, casa de juegos
sandbox | arenero
trampoline | trampolín, brincolín, cama elástica, tumbling, brinca brinca
seesaw | subibaja, sube y baja
bounce house | inflable, castillo inflable, brincolín inflable, casa de brincos
swimming pool | alberca, piscina
kiddie pool | alberquita, piscinita, chapoteadero, alberca inflable, piscina inflable
hot tub | yacusi, tina de hidromasaje, hidromasaje
wagon | vagón, vagoncito, carrito de niño
tricycle | triciclo, velocípedo
toy car | carrito eléctrico, carro de juguete, carrito de juguete, montable, carrito montable
bicycle | bicicleta, bici, baica, cicla, bírula
unicycle | monociclo
bike rack | portabicicletas, rack de bicicletas
scooter | patín del diablo, patinete, monopatín, escúter
skateboard | patineta, monopatín
skates | patín
helmet | casco
treadmill | caminadora, trotadora, cinta de correr, corredora, máquina de correr, máquina de caminar, cinta, banda de correr, estera de correr
elliptical | elíptica, bicicleta elíptica, máquina de ejercicio, aparato de ejercicio
exercise bike | bicicleta estática, bicicleta fija, bicicleta estacionaria, bici fija, bici estática, bicicleta de ejercicio, bicicleta de spinning
rowing machine | remadora, máquina de remo
stair climber | escaladora
tanning bed | cama de bronceado, cama solar
home gym | multigimnasio, máquina de pesas, gimnasio en casa, equipo de ejercicio, equipo de gimnasio, gimnasio
squat rack | rack de sentadillas, jaula de sentadillas
weight bench | banco de pesas, banca de pesas, banco de ejercicio, banca de ejercicio
dumbbells | pesa, mancuerna
weight plates | discos de pesas, discos de pesa
barbell | barra de pesas
kettlebell | pesa rusa
punching bag | saco de boxeo, costal de box, costal de boxeo, bolsa de boxeo, pera de box, saco de box
yoga mat | tapete de yoga, colchoneta de ejercicio, tapete de ejercicio
exercise ball | pelota de ejercicio, pelota de yoga
pool table | mesa de billar, billar, mesa de pool
ping pong table | mesa de ping pong, mesa de pimpón, tenis de mesa, mesa de tenis
foosball table | futbolito, futbolín, metegol, mesa de futbolito, fulbito, taca taca
air hockey | hockey de mesa, hockey de aire, mesa de hockey
game table | mesa de dominó, mesa de ajedrez, mesa de juegos
pool cues | tacos de billar, taquera
dartboard | dardos, diana, tiro al blanco, tablero de dardos
arcade game | maquinita, máquina de videojuegos
slot machine | tragamonedas, tragaperras
jukebox | rocola, rockola, sinfonola, vellonera
vending machine | máquina expendedora, máquina de refrescos, máquina de sodas
gumball machine | máquina de chicles, chiclera
golf clubs | palos de golf, bastones de golf, bolsa de golf
basketball hoop | canasta de básquet, canasta de baloncesto, aro de básquet, aro de baloncesto, canasta de basquetbol, tablero de básquet, canasto de baloncesto
soccer goal | portería, arco de fútbol
sports equipment | equipo deportivo, artículos deportivos, pelota, balón
baseball gear | bate, equipo de béisbol
rackets | raqueta
bowling ball | bola de boliche, bola de bolos
skis | esquí
snowboard | tabla de nieve, tabla de snowboard
sled | trineo
saddle | silla de montar, montura, silla de caballo
archery bow | arco, ballesta, arco y flechas
hunting gear | equipo de caza, equipo de cacería
shotgun | escopeta
rifle | fusil, carabina
firearm | arma, arma de fuego
handgun | pistola, revólver, arma corta
sword | espada, sable
gun safe | caja fuerte de armas, caja fuerte para armas, caja fuerte de rifles
gun cabinet | armero, gabinete de armas
canoe | canoa, cayuco
boat | lancha, bote, barco, panga, yola
sailboat | velero
raft | balsa, lancha inflable, bote inflable
surfboard | tabla de surf, tabla de surfear
paddleboard | tabla de remo
oars | remo
life jackets | chaleco salvavidas, salvavidas
outboard motor | motor fuera de borda, motor de lancha
scuba gear | equipo de buceo, tanque de buceo
fishing rods | caña de pescar, caña, vara de pescar, equipo de pesca
tackle box | caja de pesca, caja de anzuelos
tent | tienda de campaña, casa de campaña, casita de campaña, caseta de campaña, carpa
camping gear | equipo de acampar, equipo de campamento, cosas de acampar
sleeping bag | bolsa de dormir, saco de dormir, bolsa para dormir
cooler | hielera, nevera portátil, neverita de playa, nevera de playa, cava de hielo, conservador, yelera
`;
