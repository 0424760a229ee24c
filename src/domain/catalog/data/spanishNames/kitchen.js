export default `
Table, dining | Mesa de comedor
Table, dining, large | Mesa de comedor grande
Table, dining, round | Mesa de comedor redonda
Table, dining, glass | Mesa de comedor de vidrio
Table leaf | Extensión de mesa
Chair, dining | Silla de comedor
Chair, dining arm | Silla de comedor con brazos | Silla con brazos
Bench, dining | Banca de comedor
Dining set | Juego de comedor
Buffet | Aparador
Hutch | Trastero
Cabinet, china | Vitrina de vajilla | Vitrina
Cabinet, corner | Vitrina esquinera
Server | Trinchador
Cart, bar | Carrito de bar
Cabinet, bar | Mueble de bar
Bar, home | Barra de bar
Rack, wine | Botellero
Silver chest | Estuche de cubiertos
China set | Vajilla fina
Humidor | Humidor
Stand, smoking | Mesita de fumador
Table, kitchen | Mesa de cocina
Chair, kitchen | Silla de cocina
Stool, bar | Banco de barra
Table, pub | Mesa alta
Breakfast nook | Desayunador
Island, kitchen | Isla de cocina | Isla
Butcher block | Mesa de carnicero
Cart, microwave | Carrito de microondas | Carrito de cocina
Rack, baker's | Estante de panadero
Cabinet, pantry | Alacena
Bin, produce | Verdulero
Cabinet, Hoosier | Alacena antigua Hoosier
Rack, pot | Colgador de ollas
Trash can, kitchen | Bote de basura de cocina | Bote de basura
Stool, step | Banquito de escalón
Pots and pans | Ollas y sartenes
Rack, dish | Escurridor de platos
Cutting board | Tabla de picar
Refrigerator | Refrigerador
Refrigerator, side by side | Refrigerador dúplex
Refrigerator, French door | Refrigerador de puertas francesas
Refrigerator, apartment | Refrigerador chico
Refrigerator, mini | Frigobar
Refrigerator, wine | Refrigerador de vinos
Freezer, chest | Congelador horizontal | Congelador
Freezer, upright | Congelador vertical
Freezer, compact | Congelador chico
Kegerator | Dispensador de cerveza
Ice maker | Máquina de hielo
Water cooler | Dispensador de agua
Dishwasher | Lavaplatos
Trash compactor | Compactador de basura
Range | Estufa
Range, wide | Estufa ancha
Range, apartment | Estufa chica
Oven, wall | Horno de pared
Cooktop | Parrilla empotrable
Hot plate | Hornilla eléctrica
Range hood | Campana de cocina
Microwave | Microondas
Toaster oven | Hornito eléctrico
Toaster | Tostador
Air fryer | Freidora de aire
Coffee maker | Cafetera
Espresso machine | Cafetera de espresso
Mixer, stand | Batidora de pedestal | Batidora
Blender | Licuadora
Food processor | Procesador de alimentos
Juicer | Extractor de jugos
Slow cooker | Olla de cocción lenta
Pressure cooker | Olla de presión
Rice cooker | Arrocera
Bread maker | Máquina de pan
Roaster oven | Horno rostizador
Griddle, electric | Comal eléctrico
Waffle maker | Waflera
Kettle, electric | Hervidor eléctrico
Dehydrator | Deshidratador
Meat slicer | Rebanadora de carne
Vacuum sealer | Selladora al vacío
Ice cream maker | Máquina de helados
Soda maker | Máquina de soda
Popcorn machine | Máquina de palomitas
Washer | Lavadora
Washer, front load | Lavadora de carga frontal
Dryer | Secadora
Washer and dryer, stacked | Lavadora y secadora en torre
Washer, portable | Lavadora portátil
Steam closet | Armario de vapor
Water heater | Calentador de agua
Water softener | Suavizador de agua
Furnace | Calefactor central
Pedestal, laundry | Pedestal de lavadora | Pedestal
Ironing board | Tabla de planchar
Iron | Plancha
Steamer, garment | Vaporizador de ropa
Ironing press | Prensa de planchado
Rack, drying | Tendedero plegable | Tendedero
Basket, laundry | Canasta de ropa
Sorter, laundry | Separador de ropa
Sink, utility | Lavadero
Vacuum cleaner | Aspiradora
Vacuum, canister | Aspiradora de trineo
Vacuum, stick | Aspiradora de escoba
Vacuum, robot | Aspiradora robot
Carpet cleaner | Lavadora de alfombras
Floor polisher | Pulidora de pisos
Brooms and mops | Escobas y trapeadores | Escobas
Bucket | Cubeta
Air conditioner, window | Aire acondicionado de ventana
Air conditioner, portable | Aire acondicionado portátil
Cooler, evaporative | Enfriador evaporativo
Air purifier | Purificador de aire
Dehumidifier | Deshumidificador
Humidifier | Humidificador
Fan, floor | Ventilador de pie | Ventilador
Fan, box | Ventilador de caja
Fan, ceiling | Ventilador de techo
Heater, space | Calentador portátil
`;
