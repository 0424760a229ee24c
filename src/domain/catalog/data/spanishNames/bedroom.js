export default `
Bed, queen | Cama queen
Bed, king | Cama king
Bed, California king | Cama California king
Bed, canopy | Cama con dosel
Bed, sleigh | Cama de trineo
Bed, platform | Cama de plataforma
Bed, divan | Cama de base tapizada
Bed, adjustable | Cama ajustable
Bed, storage | Cama con cajones
Bed, water | Cama de agua
Mattress, queen | Colchón queen
Mattress, king | Colchón king
Box spring, queen | Box spring queen
Box spring, king half | Medio box spring king
Headboard | Cabecera
Headboard, bookcase | Cabecera con librero
Footboard | Piecera
Bed rails | Largueros de cama
Bed slats | Tablas de cama
Bed frame, metal | Base de cama de metal
Mattress topper | Sobrecolchón
Bed, full | Cama matrimonial
Bed, twin | Cama individual
Bed, bunk | Litera
Bed, loft | Cama alta
Bed, trundle | Cama nido
Daybed | Cama diván
Bed, Murphy | Cama abatible
Bed, rollaway | Cama plegable con ruedas
Mattress, full | Colchón matrimonial
Mattress, twin | Colchón individual
Mattress, futon | Colchón de futón
Mattress, air | Colchón inflable
Box spring, full | Box spring matrimonial
Box spring, twin | Box spring individual
Dresser, double | Cómoda doble | Cómoda
Dresser, single | Cómoda sencilla
Dresser, triple | Cómoda triple
Dresser, with mirror | Cómoda con espejo
Chest of drawers | Cajonera
Chest, highboy | Cajonera alta
Chest, bachelor | Cajonera baja
Chest, lingerie | Cajonera angosta
Chest, media | Cajonera para TV
Chest, cedar | Baúl de cedro
Nightstand | Mesa de noche
Armoire | Ropero
Wardrobe, small | Ropero chico
Armoire, jewelry | Joyero de pie
Jewelry box | Joyero
Vanity | Tocador
Bench, vanity | Banco de tocador
Bench, bedroom | Banca de recámara | Banca
Chair, boudoir | Silla de recámara
Mirror, dresser | Espejo de cómoda
Mirror, floor | Espejo de pie
Valet stand | Perchero para trajes
Trouser press | Planchador de pantalones
Washstand | Mueble de palangana
Bed steps | Escalones de cama
Bedding | Ropa de cama
Pillows | Almohadas
Rack, shoe | Zapatera
Rack, garment | Perchero para ropa
Closet organizer | Organizador de clóset | Organizador
Drawers, plastic | Cajones de plástico
Bin, under-bed | Caja para bajo la cama
Garment bag | Portatrajes
Fur coat | Abrigo de piel
Wedding gown, boxed | Vestido de novia en caja
Hat box | Sombrerera
Rack, luggage | Portamaletas
Suitcase | Maleta
Suitcase, carry-on | Maleta de mano
Briefcase | Maletín
Bag, duffel | Bolsa de lona
Bag, travel | Bolsa de viaje
Backpack | Mochila
Footlocker | Baúl militar
Military gear | Equipo militar
Bag, soft goods | Bolsa de ropa y blancos
Crib | Cuna
Mattress, crib | Colchón de cuna
Bassinet | Moisés
Bed, toddler | Cama infantil
Table, changing | Cambiador
Chair, glider | Mecedora deslizante
Chair, high | Silla alta de bebé | Silla de bebé
Playpen | Corral de bebé
Stroller | Carriola
Stroller, double | Carriola doble
Car seat | Asiento infantil de carro
Swing, baby | Columpio de bebé
Bouncer, baby | Sillita mecedora de bebé | Sillita de bebé
Walker, baby | Andadera de bebé
Gate, baby | Reja para bebé
Bathtub, baby | Tina de bebé
Diaper pail | Bote para pañales
Potty chair | Bacinica
Dresser, child's | Cómoda infantil
Toy chest | Baúl de juguetes
Toy organizer | Organizador de juguetes
Table, child's | Mesa infantil
Chair, child's | Silla infantil
Desk, child's | Escritorio infantil
Dollhouse | Casa de muñecas
Doll furniture | Muebles de muñecas
Play kitchen | Cocinita de juguete
Rocking horse | Caballito mecedor
Easel, child's | Caballete infantil
Table, train | Mesa de trenes
Play tent | Carpa de juguete
Play mat | Tapete de juego
Play gym, baby | Gimnasio de bebé
Stuffed animal, large | Peluche grande
Climber, toddler | Trepador infantil
Learning tower | Torre de aprendizaje
Toy, large | Juguete grande
Board games | Juegos de mesa
Hamper | Cesto de ropa sucia
Cabinet, bathroom | Gabinete de baño | Gabinete
Cabinet, linen | Gabinete para blancos
Shelf, over-toilet | Estante sobre el inodoro | Estante de baño
Rack, towel | Toallero
Scale, bathroom | Báscula de baño | Báscula
Shower caddy | Organizador de regadera
Wastebasket | Papelera
Hair dryer, salon | Secadora de salón
Chair, barber | Sillón de barbero
Foot spa | Tina de masaje para pies
Bed, hospital | Cama de hospital
Wheelchair | Silla de ruedas
Wheelchair, power | Silla de ruedas eléctrica
Scooter, mobility | Scooter de movilidad
Walker | Andador
Crutches | Muletas
Chair, lift | Sillón elevador
Chair, shower | Silla de baño
Commode, bedside | Silla con inodoro
Table, overbed | Mesa de hospital
Oxygen concentrator | Concentrador de oxígeno
CPAP machine | Máquina CPAP
Lift, patient | Grúa para pacientes
Table, massage | Mesa de masaje
`;
