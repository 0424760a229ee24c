// Words that say which kind. Adjectives are listed in the masculine singular.
export default `
large | grande, gran, enorme, gigante, grandote, grandota
extra large | extra grande, extragrande
medium | mediano
small | chico, pequeño, chiquito, chiquitito
tall | alto
low | bajo, bajito, chaparro
long | largo
short | corto
wide | ancho
narrow | angosto, estrecho
round | redondo, circular
square | cuadrado
oval | ovalado
single | sencillo
twin | individual
full | matrimonial
double | doble
queen | queen size, cuin, reina
king | king size, rey
size | tamaño
old | viejo
antique | antiguo, antigüedad
new | nuevo
used | usado
modern | moderno
heavy | pesado
empty | vacío
rustic | rústico, envejecido
carved | tallado, labrado
striped | de rayas, a rayas
wood | madera, palo
oak | roble, encino
pine | pino
walnut | nogal
cherry | cerezo
maple | arce
mahogany | caoba
cedar | cedro
teak | teca
bamboo | bambú
metal | metálico, fierro, hierro, lámina
wrought iron | hierro forjado, herrería
steel | acero, acero inoxidable
brass | latón, bronce
aluminum | aluminio
wire | alambre
plastic | plástico, resina
glass | vidrio, cristal
marble | mármol, granito
stone | piedra, cemento, concreto
ceramic | cerámica, barro, talavera
leather | piel, cuero, vinipiel
fabric | tela
velvet | terciopelo
suede | gamuza
upholstered | tapizado, acolchado, acolchonado
wicker | mimbre, ratán, bejuco
painted | pintado
black | negro
white | blanco
brown | café, marrón, carmelita, castaño
gray | gris, plomo
red | rojo, colorado, guinda
blue | azul, celeste
green | verde
yellow | amarillo
orange | naranja, anaranjado
pink | rosa, rosado
purple | morado, lila
cream | crema
gold | dorado, oro
silver | plateado, plata
dark | oscuro
electric | eléctrico, de luz, de corriente
digital | electrónico
smart | inteligente
portable | portátil
folding | plegable, plegadizo, doblable
adjustable | ajustable
reclining | que se reclina
swivel | giratorio
rolling | rodante
hanging | colgante
stacking | apilable
inflatable | hinchable
upright | vertical, parado
chest | horizontal
artificial | falso, de mentira
acoustic | acústico
executive | ejecutivo
persian | persa
side | lateral
corner | esquina, esquinero, esquinera
child | niño, niña, infantil, nene
baby | bebé
dog | perro
cat | gato
pet | mascota
bird | pájaro, ave, perico, loro
kitchen | cocina
dining | comedor
living room | sala
bedroom | recámara, dormitorio, cuarto, habitación, alcoba
bathroom | baño
office | oficina
garage | garaje, cochera
laundry | lavandería
patio | terraza, porche, balcón
garden | jardín, yarda, césped, pasto, zacate, grama
outdoor | exterior, afuera, de afuera
hall | pasillo
entry | entrada
shop | taller
wall | pared
floor | piso, suelo
ceiling | techo
window | ventana
night | noche
camping | campamento, acampar
beach | playa
exercise | ejercicio
massage | masaje
sewing | costura, coser
craft | manualidades
game | de juego
music | música
mountain | montaña
water | agua
wine | vino
charcoal | carbón
propane | propano
snow | nieve
storage | almacenamiento, almacenaje, guardar
clothes | ropa
shoe | zapato
book | libro
linen | blancos, toalla
gun | armas
christmas | navidad, navideño
chair | silla
drawer | cajón, gaveta
dish | platos, trastes, vajilla, loza
screen | pantalla
door | puerta
seat | plaza, puesto, persona, asientos
cushion | cojines
tier | niveles
piece | pieza
leg | pata
frame | armazón, estructura
base | soporte
stand | pedestal
machine | máquina, aparato
equipment | equipo
rack | organizador
set | juego, conjunto
pair | par
inch | pulgada
foot | pie, pies
cubic | cúbico
gallon | galón
pound | libra
gauge | calibre
speed | velocidades
point | punto
with | con
without | sin
and | y, e
of | de, del, para
the | el, la, los, las, al, mi, su
in | en
a | un, una, unos, unas
0 | cero
1 | uno
2 | dos
3 | tres
4 | cuatro
5 | cinco
6 | seis
7 | siete
8 | ocho
9 | nueve
10 | diez
11 | once
12 | doce
13 | trece
14 | catorce
15 | quince
16 | dieciséis
17 | diecisiete
18 | dieciocho
19 | diecinueve
twenty | veinte
21 | veintiuno, veintiún
22 | veintidós
23 | veintitrés
24 | veinticuatro
25 | veinticinco
26 | veintiséis
27 | veintisiete
28 | veintiocho
29 | veintinueve
thirty | treinta
forty | cuarenta
fifty | cincuenta
sixty | sesenta
seventy | setenta
eighty | ochenta
ninety | noventa
`;
