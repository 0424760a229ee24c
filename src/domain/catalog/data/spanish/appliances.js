export default `
refrigerator | refrigerador, refrigeradora, refri, nevera, heladera, frigorífico, frigider, friyider, frigo, frío
side by side refrigerator | refrigerador de dos puertas, refri de dos puertas, nevera de dos puertas, refrigerador dúplex, nevecón
mini fridge | frigobar, minibar, servibar, neverita, nevera ejecutiva
wine fridge | enfriador de vinos, cava eléctrica, nevera de vinos
freezer | congelador, congeladora, frízer, friser, frizador, conservadora
ice maker | máquina de hielo, fabricadora de hielo
water cooler | dispensador de agua, despachador de agua, enfriador de agua, bebedero, portagarrafón, garrafón
dishwasher | lavaplatos, lavavajillas, lavatrastes, lavadora de platos, lavadora de trastes, máquina de lavar platos, lavaloza, lavatrastos
trash compactor | compactador, compactador de basura
stove | estufa, cocina, cocina de gas, cocina eléctrica, fogón
oven | horno
wall oven | horno de pared, horno empotrado
cooktop | parrilla eléctrica de cocina, tope de estufa, encimera, vitrocerámica
hot plate | hornilla, parrilla eléctrica, anafe
range hood | campana, campana extractora, extractor de cocina
microwave | microondas, micro ondas, horno de microondas, horno microondas, microonda, maicrogüey
toaster oven | hornito, horno tostador, hornito eléctrico, horno eléctrico
toaster | tostador, tostadora, tostador de pan
air fryer | freidora, freidora de aire
coffee maker | cafetera, greca, máquina de café, percoladora
mixer | batidora, amasadora
blender | licuadora, batidora de vaso
food processor | procesador de alimentos, procesadora, picadora
juicer | extractor de jugos, exprimidor, juguera, extractor
slow cooker | olla de cocción lenta, olla lenta, olla eléctrica
pressure cooker | olla de presión, olla exprés, olla a presión, olla express, olla pitadora
rice cooker | arrocera, olla arrocera
bread maker | máquina de pan, panificadora
waffle maker | waflera, wafflera, sandwichera, gofrera
kettle | tetera, hervidor, pava
dehydrator | deshidratador
meat slicer | rebanadora, molino de carne, cortadora de carne
ice cream maker | máquina de helados, máquina de nieve
popcorn machine | máquina de palomitas, palomera, crispetera
washer | lavadora, lavarropas, máquina de lavar, lavadora de ropa
front load washer | lavadora de carga frontal, lavadora frontal
dryer | secadora, secarropas, secadora de ropa, máquina de secar
laundry center | centro de lavado, lavasecadora, torre de lavado
water heater | calentador de agua, bóiler, calefón, termotanque, boila, calentón de agua
water softener | suavizador de agua, ablandador de agua
furnace | caldera, calefacción
ironing board | tabla de planchar, burro de planchar, mesa de planchar, planchador, tabla para planchar, burro para planchar
iron | plancha, plancha de ropa, plancha de vapor
electric griddle | plancha eléctrica, comal eléctrico
garment steamer | vaporizador de ropa, plancha de vapor vertical
drying rack | tendedero, secador de ropa plegable, ténder
laundry basket | canasta de ropa, canasto de ropa, cesta de ropa, canasta de lavandería
utility sink | lavadero, fregadero, pileta, batea
vacuum | aspiradora, bacuncliner, vacuncliner, barredora
shop vac | aspiradora industrial, aspiradora de taller, aspiradora de agua
carpet cleaner | lavadora de alfombras, lavaalfombras, limpiadora de alfombras, limpiador de carpetas
floor polisher | pulidora, enceradora, brilladora
broom | escoba, recogedor
mop | trapeador, mapo, mopa, trapero, suape, fregona, coleto, mapeador
bucket | cubeta, balde, cubo, tobo
air conditioner | aire acondicionado, acondicionador de aire, aire de ventana, aire, clima, minisplit
swamp cooler | enfriador de aire, enfriador evaporativo
air purifier | purificador, purificador de aire
dehumidifier | deshumidificador, deshumedecedor
humidifier | humidificador, humedecedor, vaporizador
fan | ventilador, abanico, ventilador de pie, abanico de pie, abanico de pedestal, ventilador de torre, abanico de torre
heater | calentador, calentón, calefactor, radiador
computer | computadora, computador, ordenador, compu, computadora de escritorio, torre de computadora
laptop | computadora portátil, computador portátil, ordenador portátil
tablet | tableta
monitor | pantalla de computadora
keyboard | teclado, piano eléctrico portátil, sintetizador
computer keyboard | teclado de computadora, teclado y ratón, ratón
printer | impresora, impresor, multifuncional
copier | copiadora, fotocopiadora
scanner | escáner
shredder | trituradora, trituradora de papel, destructora de papel, picadora de papel
typewriter | máquina de escribir, maquinilla
laminator | enmicadora, laminadora, plastificadora
paper cutter | guillotina
modem | enrutador, ruteador
computer server | servidor
battery backup | regulador
transformer | transformador
telephone | teléfono
cash register | caja registradora
TV | televisión, televisor, tele, pantalla, pantalla plana, tevé, plasma
projector | proyector, cañón
projector screen | pantalla de proyector, pantalla de proyección
DVD player | reproductor de DVD, reproductor
VCR | videocasetera, videograbadora
cable box | caja de cable, decodificador
game console | consola de videojuegos, consola de juegos, videojuego
stereo | estéreo, equipo de sonido, equipo de música, minicomponente, sistema de sonido, teatro en casa
turntable | tocadiscos, tornamesa
gramophone | gramófono, vitrola, fonógrafo
speaker | bocina, parlante, altavoz, bafle, altoparlante, corneta
soundbar | barra de sonido
boombox | grabadora, radiograbadora, despertador
camera | cámara, cámara de fotos, cámara fotográfica
camcorder | cámara de video, videocámara, filmadora
security cameras | cámaras de seguridad
drone | dron
TV mount | soporte de tele, soporte de televisión, soporte de pared, soporte para tele, soporte de TV
satellite dish | antena parabólica, plato de satélite
antenna | antena
vinyl records | discos, discos de vinilo, acetatos, vinilos
movies | películas, casetes
upright piano | piano vertical, piano de pared
grand piano | piano de cola
baby grand piano | piano de media cola, piano de cuarto de cola
organ | órgano, armonio
guitar | guitarra, guitarrón, vihuela, requinto, bajo sexto
bass guitar | bajo eléctrico
amplifier | amplificador, ampli
mandolin | mandolina, laúd, charango
ukulele | ukelele
cello | chelo, violonchelo
double bass | contrabajo, tololoche
harp | arpa
accordion | acordeón, bandoneón
trumpet | trompeta, instrumento musical
trombone | trombón
French horn | corno, corno francés
saxophone | saxofón, saxo
clarinet | clarinete
bagpipes | gaita
flute | flauta
audio mixer | mezcladora de audio, consola de sonido, consola de audio
drum set | batería, tambores, batería musical
hand drum | tambor, bongó, tumbadora, timbales, tambora
xylophone | xilófono
music stand | atril
sewing machine | máquina de coser, máquina de costura, overlock, bordadora
sewing box | costurero
mannequin | maniquí
loom | telar
spinning wheel | rueca
easel | caballete
pottery wheel | torno de alfarero, torno de cerámica
kiln | horno de cerámica
telescope | telescopio
binoculars | binoculares, prismáticos, largavistas
microscope | microscopio
tripod | trípode, tripié
metal detector | detector de metales
aquarium | pecera, acuario
terrarium | terrario
dog crate | jaula de perro, jaula para perro, perrera, jaula del perro
pet carrier | transportadora, transportín, jaula de viaje, guacal de mascota
cat tree | rascador, árbol de gato, torre de gato, gimnasio de gato, árbol para gato, casa de gato
litter box | arenero de gato, caja de arena
bird cage | jaula, pajarera, jaula de pájaros
hamster cage | jaula de conejo, jaula de hámster
pet feeder | comedero
`;
