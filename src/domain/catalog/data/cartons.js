export default `
# Cartons | Other | package-variant-closed | carton
Carton, 3.0 cu ft | 3 | carton, box, medium carton, medium box, linen carton, moving box, cardboard box, corrugated container, box of clothes, box of linens, box of toys | short: Carton 3.0
Carton, 1.5 cu ft | 1.5 | small carton, small box, book carton, book box, box of books | short: Carton 1.5
Carton, 4.5 cu ft | 4.5 | large carton, large box | short: Carton 4.5
Carton, dish pack | 5.2 | dishpack, dish barrel, china barrel, dish box, kitchen box, box of dishes, glassware, 5.2 carton | short: Dish pack
Carton, wardrobe | 13 | wardrobe box, hanging clothes box, garment box, large wardrobe carton | short: Wardrobe ctn; icon: hanger
Carton, mirror | 4 | mirror pack, picture carton, picture box, mirror box, art box | short: Mirror ctn
Carton, 6.0 cu ft | 6 | extra large carton, extra large box, 6.1 carton | short: Carton 6.0
Carton, 6.5 cu ft | 6.5 | jumbo box, bulk carton | short: Carton 6.5
Carton, lamp | 5 | lamp box, tall box, golf bag box | short: Lamp ctn
Carton, TV | 8 | TV box, flat screen carton | short: TV ctn
Carton, file | 1.2 | banker's box, file box, document box, archive box, records box, professional papers | short: File box
Carton, short wardrobe | 10 | small wardrobe carton, shorty wardrobe box | short: Short wardrobe
Carton, flat wardrobe | 3.5 | lay down wardrobe, laydown carton | short: Flat wardrobe
Carton, electronics | 5 | computer box, double wall carton | short: Electronics ctn
Carton, wine | 1.5 | wine shipper, bottle box, case of wine, cell pack | short: Wine ctn
Carton, parts | 1 | parts box, hardware box, set-up box | short: Parts box
Carton, original | 4 | factory box, manufacturer's carton, retail box | short: Original box
Carton, tea chest | 4.5 | tea carton | short: Tea chest
Carton, bicycle | 8 | bike box | short: Bicycle ctn
Carton, mattress, crib | 4 | crib carton | short: Crib ctn
Carton, mattress, twin | 18 | single mattress box | short: Twin ctn
Carton, mattress, full | 25 | double mattress box | short: Full ctn
Carton, mattress, king or queen | 36 | king mattress box, queen mattress box | short: King/queen ctn
Carton, tri-wall | 30 | gaylord, speed pack, pallet box, D container | short: Tri-wall
Tube, poster | 1 | mailing tube, map tube | short: Tube
# Crates | Other | package-variant-closed
Crate, wooden | 12 | crate, custom crate, shipping crate, art crate
Lift van | 200 | liftvan, storage vault, overseas container
Pallet | 50 | skid, palletized freight | icon: shipping-pallet
Bundle | 3 | loose items, miscellaneous, wrapped item
`;
