export default `
Tote, plastic | Caja de plástico
Tote, large | Caja de plástico grande
Tote, small | Caja de plástico chica
Paint cans | Latas de pintura
Shelving, metal | Estante de metal | Estante
Shelving, wire | Estante de alambre
Shelving, plastic | Estante de plástico
Shelving, wood | Estante de madera
Cabinet, storage | Gabinete para guardar | Gabinete
Locker | Casillero
Case, hard | Estuche rígido
Barrel | Barril
Table, folding | Mesa plegable
Table, card | Mesa de cartas
Chair, folding | Silla plegable
Trash can, outdoor | Bote de basura de exterior | Bote de basura
Bin, recycling | Bote de reciclaje
Cart, utility | Carrito de servicio
Cart, shopping | Carrito de compras
Christmas tree, artificial | Árbol de Navidad artificial | Árbol de Navidad
Decorations, holiday | Adornos de temporada | Adornos
Decoration, yard | Adorno de jardín
Wreath | Corona decorativa
Stand, Christmas tree | Base de árbol de Navidad
Wrapping paper holder | Organizador de papel de regalo
Workbench | Mesa de trabajo
Workbench, folding | Mesa de trabajo plegable
Toolbox | Caja de herramientas
Tool chest, rolling | Carro de herramientas
Tool chest, bench top | Cajonera de herramientas
Toolbox, truck | Caja de herramientas de camioneta
Parts organizer | Organizador de piezas
Pegboard | Tablero perforado
Sawhorse | Burro de carpintero
Vise | Tornillo de banco
Anvil | Yunque
Ladder, step | Escalera de tijera | Escalera
Ladder, extension | Escalera de extensión | Escalera larga
Ladder, multi-position | Escalera multiposición
Scaffold | Andamio
Hand truck | Carretilla de carga
Work light | Lámpara de trabajo
Extension cords | Extensiones eléctricas
Level | Nivel
Sledgehammer | Marro
Axe | Hacha
Tarp | Lona
Moving blankets | Cobijas de mudanza
Lumber, bundle | Atado de madera
Pipes, bundle | Atado de tubos
Door, loose | Puerta suelta
Bathtub | Tina de baño
Toilet | Inodoro
Flooring, box | Caja de piso laminado
Tiles, box | Caja de azulejos
Fire extinguisher | Extintor
Gas can, empty | Bidón de gasolina vacío
Saw, table | Sierra de mesa
Saw, miter | Sierra de inglete
Saw, band | Sierra de cinta
Saw, radial arm | Sierra radial
Saw, scroll | Sierra caladora de banco
Saw, circular | Sierra circular
Saw, reciprocating | Sierra de sable
Saw, tile | Cortadora de azulejo
Drill press | Taladro de banco
Drill, power | Taladro
Nail gun | Pistola de clavos
Lathe | Torno
Planer | Cepilladora
Jointer | Canteadora
Router table | Mesa de router
Sander | Lijadora
Grinder, bench | Esmeril de banco
Milling machine | Fresadora
Dust collector | Colector de polvo
Air compressor | Compresor de aire | Compresor
Air compressor, upright | Compresor vertical
Welder | Soldadora
Generator | Generador
Pressure washer | Lavadora a presión
Vacuum, shop | Aspiradora de taller
Paint sprayer | Pistola de pintar
Sandblaster | Arenadora
Cement mixer | Mezcladora de cemento
Pump, utility | Bomba de agua
Press, shop | Prensa de taller
Heater, shop | Calentador de taller
Fan, shop | Ventilador de taller
Solar panel | Panel solar
Tire | Llanta
Jack, floor | Gato hidráulico
Ramps, car | Rampas para carro
Creeper | Camilla de mecánico
Engine hoist | Grúa para motor
Stand, engine | Soporte de motor
Battery charger | Cargador de baterías
Cargo box, roof | Cofre de techo
Rack, roof | Parrilla de techo
Carrier, hitch | Canastilla de enganche
Auto parts | Piezas de carro
Engine | Motor
Hardtop | Techo rígido
Tonneau cover | Tapa de caja de camioneta
Truck cap | Caseta de camioneta
Motorcycle | Motocicleta
Dirt bike | Moto de cross
Moped | Motoneta
ATV | Cuatrimoto
UTV | Vehículo utilitario UTV
Golf cart | Carrito de golf
Go-kart | Go-kart
Snowmobile | Moto de nieve
Personal watercraft | Moto acuática
Trailer, utility | Remolque
Camper, pop-up | Remolque plegable de acampar
Mower, push | Cortacésped
Mower, riding | Tractor cortacésped | Tractor de pasto
Mower, zero-turn | Cortacésped de giro cero
Mower, reel | Cortacésped manual
Mower, robot | Cortacésped robot
Trimmer, string | Desbrozadora
Trimmer, hedge | Cortasetos
Edger | Orilladora
Blower, leaf | Sopladora de hojas
Blower, snow | Sopladora de nieve
Chainsaw | Motosierra
Tiller | Motocultor
Chipper | Trituradora de ramas
Log splitter | Partidora de leña
Garden tools, bundle | Atado de herramientas de jardín | Útiles de jardín
Shovel | Pala
Rake | Rastrillo
Pruners | Tijeras de podar
Wheelbarrow | Carretilla
Cart, garden | Carrito de jardín
Spreader | Esparcidor
Sweeper, lawn | Barredora de pasto
Aerator | Aireador
Roller, lawn | Rodillo de pasto
Sprayer, garden | Fumigadora
Watering can | Regadera de jardín
Hose, garden | Manguera
Hose reel | Carrete de manguera
Bench, potting | Mesa de jardinería
Composter | Compostera
Barrel, rain | Barril de lluvia
Trellis | Enrejado
Fencing, roll | Rollo de cerca
Garden bed, raised | Jardinera elevada
Greenhouse, portable | Invernadero portátil
Shed, disassembled | Cobertizo desarmado
Doghouse | Casa de perro
Chicken coop | Gallinero
Hutch, rabbit | Conejera
Beehive | Colmena
Clothesline | Tendedero
Table, patio | Mesa de patio
Table, patio side | Mesita de patio
Table, picnic | Mesa de pícnic
Bench, picnic | Banca de pícnic
Bench, garden | Banca de jardín
Table, bistro | Mesa de bistró
Chair, patio | Silla de patio
Chair, lawn | Silla de jardín
Chair, Adirondack | Silla Adirondack
Rocker, porch | Mecedora de porche
Lounger, patio | Camastro
Sofa, patio | Sofá de patio
Sectional, patio | Seccional de patio
Patio set | Juego de patio
Glider, porch | Banca mecedora de porche
Swing, porch | Columpio de porche
Hammock | Hamaca
Stand, hammock | Base de hamaca
Cushions, patio | Cojines de patio
Rug, outdoor | Tapete de exterior
Umbrella, patio | Sombrilla de patio | Sombrilla
Base, umbrella | Base de sombrilla
Deck box | Baúl de patio
Gazebo, disassembled | Gazebo desarmado
Awning | Toldo
Canopy, pop-up | Carpa plegable
Arbor | Arco de jardín
Bar, outdoor | Barra de exterior
Grill, gas | Asador de gas | Asador
Grill, charcoal | Asador de carbón
Grill, portable | Asador portátil
Grill, ceramic | Asador de cerámica
Smoker | Ahumador
Griddle, outdoor | Plancha de asar
Oven, pizza | Horno de pizza
Fryer, turkey | Freidora de pavo
Propane tank, empty | Tanque de propano vacío
Fire pit | Brasero
Heater, patio | Calentador de patio
Planter, large | Macetero grande | Macetero
Flower pot | Maceta
Birdbath | Bebedero de pájaros
Bird feeder | Comedero de pájaros
Fountain | Fuente
Statue, garden | Estatua de jardín
Sundial | Reloj de sol
Lights, outdoor | Luces de exterior
Flagpole | Asta de bandera
Weather vane | Veleta
Mailbox | Buzón
Stepping stones | Losas de jardín
Swing set | Juego de columpios
Slide, child's | Resbaladilla
Playhouse | Casita de juegos
Sandbox | Arenero
Table, water play | Mesa de juegos de agua
Trampoline | Trampolín
Seesaw | Subibaja
Bounce house | Brincolín inflable
Pool, wading | Piscina infantil
Pool, above-ground | Piscina desmontable
Pool equipment | Equipo de piscina
Hot tub | Jacuzzi
Hot tub, inflatable | Jacuzzi inflable
Sauna | Sauna
Wagon, child's | Carrito de jalar
Tricycle | Triciclo
Ride-on toy | Juguete montable
`;
