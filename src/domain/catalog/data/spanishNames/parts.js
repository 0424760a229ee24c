export default `
left section | sección izquierda
corner section | sección de esquina
right section | sección derecha
sofa | sofá
chaise | diván
frame | armazón
mattress | colchón
base | base
left tower | torre izquierda
right tower | torre derecha
bridge | puente
case | caja
pendulum | péndulo
weights | pesas
headboard | cabecera
footboard | piecera
rails | largueros
box spring | box spring
posts | postes
platform | plataforma
slats | tablas
drawer base | base con cajones
pedestal | pedestal
bladder | bolsa de agua
end frames | extremos
ladder | escalera
upper mattress | colchón de arriba
lower mattress | colchón de abajo
trundle | cama de abajo
back | respaldo
sides | costados
spring | resorte
cabinet | gabinete
dresser | cómoda
mirror | espejo
mirror supports | soportes del espejo
head end | lado de la cabeza
foot end | lado de los pies
side rails | barandales
top | cubierta
legs | patas
leaf | extensión
leaves | extensiones
glass top | cubierta de vidrio
table | mesa
chair 1 | silla 1
chair 2 | silla 2
chair 3 | silla 3
chair 4 | silla 4
glass shelves | repisas de vidrio
long bench | banca larga
corner | esquina
short bench | banca corta
desk | escritorio
hutch | mueble de arriba
return | ala
bases | bases
piano | piano
bench | banco
body | cuerpo
pedal lyre | lira de pedales
lid | tapa
stand | soporte
console | consola
pedalboard | pedalera
bass drum | bombo
toms | toms
snare | tarola
cymbals | platillos
stands | soportes
top chest | cajonera de arriba
cushions | cojines
swings | columpios
slide | resbaladilla
hardware | herrajes
mat | lona
net | red
springs | resortes
walls | paredes
roof | techo
floor | piso
door | puerta
weight stack | torre de pesas
attachments | accesorios
uprights | parales
crossbars | travesaños
slates | pizarras
cues and balls | tacos y bolas
`;
