export default `
Carton, 3.0 cu ft | Caja de 3.0 pies³ | Caja 3.0
Carton, 1.5 cu ft | Caja de 1.5 pies³ | Caja 1.5
Carton, 4.5 cu ft | Caja de 4.5 pies³ | Caja 4.5
Carton, dish pack | Caja de vajilla
Carton, wardrobe | Caja ropero
Carton, mirror | Caja de espejo
Carton, 6.0 cu ft | Caja de 6.0 pies³ | Caja 6.0
Carton, 6.5 cu ft | Caja de 6.5 pies³ | Caja 6.5
Carton, lamp | Caja de lámpara
Carton, TV | Caja de TV
Carton, file | Caja de archivo
Carton, short wardrobe | Caja ropero corta
Carton, flat wardrobe | Caja ropero plana
Carton, electronics | Caja de electrónicos
Carton, wine | Caja de vino
Carton, parts | Caja de piezas
Carton, original | Caja original
Carton, tea chest | Caja tipo cofre de té
Carton, bicycle | Caja de bicicleta
Carton, mattress, crib | Caja de colchón de cuna
Carton, mattress, twin | Caja de colchón individual
Carton, mattress, full | Caja de colchón matrimonial
Carton, mattress, king or queen | Caja de colchón king o queen
Carton, tri-wall | Caja de triple pared
Tube, poster | Tubo para carteles | Tubo
Crate, wooden | Huacal de madera
Lift van | Contenedor de madera
Pallet | Tarima
Bundle | Bulto
`;
