// Dictation with no commas, and speakers who correct themselves.
export default `
two nightstands left one has a water ring on top => Nightstand + Nightstand (left) {ST top}
six dining chairs two with loose legs => 4× Chair, dining + 2× Chair, dining {L leg}
six chairs two broken one scratched => 3× Chair, straight + 2× Chair, straight {BR} + Chair, straight {SC}
four chairs 2 broken legs => 4× Chair, straight {BR leg [2 legs]}
five boxes of books one crushed => 4× Carton, 1.5 cu ft <Books> + Carton, 1.5 cu ft <Books> {CR}
three pictures the big one has cracked glass => 2× Picture, framed + Picture, large {Z [glass]}
two tables one leg broken => 2× Table, dining {BR leg [one]}
desk scratched on top chair dented => Desk {SC top} + Chair, office {D}
loveseat cat scratches on the left arm sofa is fine => Sofa, loveseat {SC left arm [cat]} + Sofa, 3 cushion (fine)
sofa stained on the back pillow => Sofa, 3 cushion {ST rear [pillow]}
three plastic totes Christmas decorations lids cracked => 3× Tote, plastic <Christmas decorations lids> {Z}
microwave works fine => Microwave (works fine)
lamp doesn't work well => Lamp, table {[doesn't work well]}
ottoman matches the chair => Ottoman (matches the chair)
ten boxes no make that twelve => 12× Carton, 3.0 cu ft
ten, sorry, twelve boxes => 12× Carton, 3.0 cu ft
a queen bed I mean a king bed => Bed, king
sofa scratch that loveseat => Sofa, loveseat
dresser scratched top, two lamps sorry three lamps => Dresser, double {SC top} + 3× Lamp, table
dresser scratched on top, I mean dented, and a lamp => Dresser, double {[scratched on top, I mean dented]} + Lamp, table
dos burós uno rayado arriba => Nightstand + Nightstand {SC top}
seis sillas dos con las patas flojas => 4× Chair, straight + 2× Chair, straight {L leg}
tres cuadros uno con el vidrio roto => 2× Picture, framed + Picture, framed {BR [vidrio]}
lavadora y secadora las dos abolladas de enfrente => Washer {D front} + Dryer {D front}
caja de herramientas escalera y aspiradora => Toolbox + Ladder, step + Vacuum cleaner
cocina microondas licuadora y tostador => Microwave @Kitchen + Blender @Kitchen + Toaster @Kitchen
cocina eléctrica abollada => Range {D}
horno microondas y licuadora => Microwave + Blender
tres botes de plástico con adornos de navidad => 3× Tote, plastic <Adornos de navidad>
diez cajas no perdón doce => 12× Carton, 3.0 cu ft
un couch gris todo manchado => Sofa, 3 cushion (gray) {ST [todo]}
`;
