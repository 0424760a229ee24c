export default `
Bicycle | Bicicleta
Bicycle, child's | Bicicleta infantil
Bicycle, electric | Bicicleta eléctrica
Bicycle, tandem | Bicicleta tándem
Bicycle, folding | Bicicleta plegable
Unicycle | Monociclo
Pogo stick | Palo saltarín
Trailer, bicycle | Remolque de bicicleta
Rack, bicycle | Portabicicletas
Scooter, kick | Patín de manubrio
Scooter, electric | Patín eléctrico
Hoverboard | Hoverboard
Skateboard | Patineta
Skates | Patines
Helmet | Casco
Treadmill | Caminadora
Treadmill, under-desk | Caminadora de escritorio
Elliptical | Elíptica
Bike, exercise | Bicicleta fija
Bike, recumbent | Bicicleta fija reclinada
Rowing machine | Máquina de remo
Stair climber | Escaladora
Ski machine | Máquina de esquí
Mirror, fitness | Espejo de ejercicio
Vibration plate | Plataforma vibratoria
Tanning bed | Cama de bronceado
Home gym | Gimnasio en casa
Rack, squat | Soporte para sentadillas | Rack de barra
Bench, weight | Banco de pesas
Dumbbells | Mancuernas
Weight plates | Discos de pesas
Barbell | Barra de pesas
Kettlebell | Pesa rusa
Ball, medicine | Balón medicinal
Rack, weight | Estante de pesas
Leg press | Prensa de piernas
Power tower | Torre de ejercicio
Pilates reformer | Cama de pilates
Table, inversion | Tabla de inversión
Punching bag | Saco de boxeo
Mat, exercise | Tapete de ejercicio
Ball, exercise | Pelota de ejercicio
Trampoline, mini | Trampolín chico
Plyo box | Cajón de salto
Balance beam | Viga de equilibrio
Trainer, bicycle | Rodillo de bicicleta
Table, pool | Mesa de billar
Table, ping pong | Mesa de ping pong | Ping pong
Table, foosball | Futbolito
Table, air hockey | Mesa de hockey de aire
Table, shuffleboard | Mesa de shuffleboard
Table, poker | Mesa de póker
Rack, cue | Portatacos de billar
Dartboard | Tablero de dardos
Pinball machine | Máquina de pinball
Arcade cabinet | Máquina de videojuegos
Slot machine | Tragamonedas
Jukebox | Rocola
Vending machine | Máquina expendedora
Gumball machine | Máquina de chicles
Golf clubs | Palos de golf
Cart, golf push | Carrito para palos de golf
Net, practice | Red de práctica
Basketball hoop | Canasta de básquetbol
Wrestling mat | Colchoneta de lucha
Goal, soccer | Portería
Sports equipment | Equipo deportivo
Hockey gear | Equipo de hockey
Baseball gear | Equipo de béisbol
Rackets | Raquetas
Ball machine | Lanzapelotas
Bowling ball | Bola de boliche
Lawn games | Juegos de jardín
Cornhole boards | Tableros de cornhole
Skis | Esquís
Snowboard | Tabla de snowboard
Ski boots | Botas de esquí
Snowshoes | Raquetas de nieve
Sled | Trineo
Saddle | Silla de montar
Climbing gear | Equipo de escalar
Bow, archery | Arco de tiro
Target, archery | Blanco de tiro
Hunting gear | Equipo de caza
Rifle | Rifle
Handgun | Pistola
Sword | Espada
Safe, gun | Caja fuerte para armas
Cabinet, gun | Gabinete de armas
Kayak | Kayak
Canoe | Canoa
Boat, small | Lancha chica
Sailboat | Velero
Boat, inflatable | Bote inflable
Paddleboard | Tabla de remo
Surfboard | Tabla de surf
Windsurfer | Tabla de windsurf
Water skis | Esquís acuáticos
Paddles | Remos
Life jackets | Chalecos salvavidas
Motor, outboard | Motor fuera de borda
Scuba gear | Equipo de buceo
Fishing rods | Cañas de pescar
Tackle box | Caja de pesca
Tent | Tienda de campaña
Tent, rooftop | Tienda de campaña de techo
Camping gear | Equipo de acampar
Sleeping bag | Saco de dormir
Cot, camping | Catre
Chair, camp | Silla de acampar
Stove, camp | Estufa de acampar
Cooler | Hielera
`;
