export default `
# Seating | Living room | sofa
Sofa, 3 cushion | 50 | sofa, couch, davenport, chesterfield, 3 seater sofa, 3 seat couch, settee | short: Sofa
Sofa, 4 cushion | 60 | large sofa, long couch, 4 seater sofa, oversized sofa
Sofa, loveseat | 35 | loveseat, love seat, 2 seater sofa, 2 cushion sofa, small couch, settee | short: Loveseat
Sofa, sectional | 110 | sectional, L shaped couch, U shaped sofa, corner sofa, modular sofa | short: Sectional; parts: left section, corner section, right section
Sofa, sectional piece | 30 | sofa section, sectional per section, armless section, wedge, modular seat
Sofa, sleeper | 55 | sofa bed, hide-a-bed, pull out couch, sleeper, convertible sofa, studio couch | short: Sleeper sofa
Sofa, reclining | 60 | recliner couch, power sofa, motion sofa
Loveseat, reclining | 42 | double recliner, 2 seat recliner
Sofa, with chaise | 70 | chaise sofa, chaise sectional | parts: sofa, chaise
Sofa, rattan | 25 | wicker sofa, wicker loveseat, cane settee, bamboo couch
Futon | 35 | futon sofa, futon frame, click clack, futon bed | parts: frame, mattress
Chaise lounge | 25 | chaise, chaise longue, fainting couch, divan
Seating, home theater | 75 | theater seats, cinema chairs, media room recliners
Cushions, sofa | 6 | couch cushions, seat cushions, throw pillows
# Seating | Living room | seat
Chair, arm | 12 | armchair, chair, lounge chair, living room chair, elbow chair | short: Armchair
Chair, overstuffed | 25 | easy chair, club chair, upholstered chair, stuffed chair, big chair, sofa chair | short: Easy chair
Chair, occasional | 15 | accent chair, slipper chair, armless chair | short: Accent chair
Chair, recliner | 30 | recliner, reclining chair, lazy boy, la-z-boy, rocker recliner, barcalounger | short: Recliner
Chair, rocking | 12 | rocker, rocking chair, platform rocker | short: Rocker
Chair, wingback | 20 | wing chair, high back chair, fireside chair
Chair, straight | 5 | straight back chair, side chair, wooden chair, ladder back, windsor chair
Chair, swivel | 18 | barrel chair, tub chair, cuddle chair
Chair and a half | 32 | oversized chair, snuggler, sleeper chair
Chair, papasan | 18 | bowl chair, saucer chair, moon chair
Chair, wicker | 10 | rattan chair, cane chair, peacock chair
Chair, bean bag | 10 | beanbag, lovesac, foam sack
Chair, massage | 40 | shiatsu chair, zero gravity recliner | serial
Chair, hanging | 22 | egg chair, swing chair, basket chair
Chair, butterfly | 4 | sling chair, director's chair
Ottoman | 5 | hassock, pouf, pouffe, tuffet
Ottoman, storage | 10 | large ottoman, cocktail ottoman, blanket box
Footstool | 2 | foot stool, foot rest
Stool | 3 | small stool, wooden stool, milking stool
Bench | 8 | wooden bench, fireside bench, upholstered bench, window seat
Pew | 25 | church pew, deacon's bench, settle
Cushion, floor | 3 | floor pillow, meditation cushion
# Tables | Living room | table-furniture
Table, coffee | 10 | cocktail table, center table, lift top table | short: Coffee table
Table, end | 5 | side table, lamp table, small table | short: End table
Table, console | 12 | sofa table, hall table, entry table, foyer table | short: Console table
Table, occasional | 8 | accent table, drum table, octagon table, tilt top table, tea table
Tables, nesting | 5 | nest of tables, stacking tables
Table, drop leaf | 12 | gateleg table, pembroke table
Table, half round | 7 | demilune, half moon table
Table, library | 20 | reading table, trestle table
Table, game | 15 | chess table, puzzle table, backgammon table
Table, TV tray | 2 | tray table, snack table, TV dinner trays, C table
Table top, glass | 4 | glass top, plate glass
Table top, marble | 5 | stone top, granite top, marble slab, quartz top
Table base | 8 | pedestal base, table legs
Stand, plant | 3 | fern stand, flower stand
Stand, telephone | 4 | phone table, gossip bench
Pedestal | 4 | column, plinth, sculpture stand
# Cabinets and shelves | Living room | bookshelf
Bookcase | 20 | bookshelf, book shelves, tall bookcase, large bookcase, shelves
Bookcase, small | 10 | low bookshelf, short bookcase, 2 shelf bookcase, 3 shelf bookcase
Bookcase, barrister | 22 | lawyer's bookcase, glass door bookcase
Bookshelf, section | 5 | sectional bookshelves, stacking shelf, modular bookcase
Shelf, ladder | 10 | leaning shelf, leaning bookcase
Shelf, cube | 12 | cube organizer, cubby, cubbies, storage cubes, kallax
Shelf, wall | 2 | floating shelf, hanging shelf, ledge
Rack, spice | 1 | spice shelf
Shelf, corner | 7 | whatnot, knick knack shelf
Shelves, loose | 2 | shelf boards, glass shelves, bundle of shelves
Etagere | 18 | display shelf, open shelving
Cabinet, curio | 20 | curio, display cabinet, display case, display unit, glass cabinet, vitrine, trophy case | short: Curio
Cabinet, accent | 14 | cabinet, small cabinet, bombe chest, commode, cupboard
Cabinet, apothecary | 15 | card catalog, tansu, spice chest
Cabinet, record | 10 | album cabinet, vinyl storage, music cabinet
Cabinet, stereo | 12 | audio rack, component stand, hi-fi cabinet
Stand, TV | 15 | TV console, media console, TV cabinet, TV table, TV unit, media cabinet | short: TV stand
Entertainment center | 50 | entertainment unit, media center, TV armoire | short: Media center; parts: base, left tower, right tower, bridge
Wall unit | 40 | wall system, shelving wall, schrank
Rack, media | 4 | CD rack, DVD tower, CD tower, video rack
Rack, magazine | 2 | magazine holder, newspaper rack
Rack, quilt | 4 | blanket ladder, blanket rack
Room divider | 6 | folding screen, privacy screen, shoji screen, dressing screen
Trunk | 8 | steamer trunk, storage trunk, sea chest
Chest, storage | 12 | wooden chest, camphor chest, coffer
# Cabinets and shelves | Hall | coat-rack
Hall tree | 18 | hall stand, entryway organizer, mudroom locker
Rack, coat | 4 | coat stand, hat rack, coat tree, clothes tree, hat stand | short: Coat rack
Stand, umbrella | 2 | umbrella holder, cane stand
Bench, entry | 10 | hall bench, storage bench, shoe bench, mudroom bench | short: Entry bench
Cabinet, shoe | 10 | shoe cupboard, shoe storage
# Lighting | Living room | lamp
Lamp, table | 2 | lamp, bedside lamp, lamp base, small lamp | short: Table lamp
Lamp, floor | 3 | pole lamp, standing lamp, torchiere, standard lamp, tall lamp | short: Floor lamp; icon: floor-lamp
Lamp, arc | 8 | arch lamp, overhanging lamp
Lamp, stained glass | 4 | tiffany lamp, leaded glass lamp | value
Lampshade | 2 | lamp shade, light shade
Chandelier | 10 | crystal chandelier, hanging light
Light fixture | 3 | pendant light, ceiling light, track light
Sconce | 1 | wall light, wall lamp
Lantern | 1 | oil lamp, hurricane lamp
Sign, neon | 3 | bar sign, lighted sign, metal sign
# Art and decor | Living room | image-frame
Picture, framed | 2 | picture, small picture, print, photo, frame, poster, wall art | short: Picture
Picture, large | 5 | large framed art, canvas, large print
Painting, original | 4 | oil painting, artwork, fine art, portrait, watercolor | value
Mirror, wall | 4 | mirror, hanging mirror, small mirror, looking glass | short: Mirror; icon: mirror
Mirror, large | 8 | mantel mirror, leaner mirror, oversized mirror | icon: mirror
Tapestry | 2 | wall hanging, macrame, banner
Shadow box | 2 | flag case, medal case, framed jersey
Diploma, framed | 1 | certificate, award, trophies
Wall decor | 2 | metal wall art, plaque, wall sculpture
Sculpture | 6 | statue, bust, bronze, carving | value
Figurines | 2 | collectibles, ornaments, knick knacks, bric-a-brac
Vase, floor | 4 | vase, urn, large vase, ginger jar
Globe | 4 | world globe, floor globe
Basket | 2 | wicker basket, woven basket, picnic basket
Candelabra | 2 | candle holder, candlestick, menorah
Taxidermy mount | 8 | deer head, antlers, mounted fish, trophy mount
Model, display | 4 | model ship, model airplane, scale model
Altar, home | 10 | shrine, mandir, prayer table, butsudan
Spinning wheel | 10 | wool wheel
Plant, artificial | 6 | fake plant, silk tree, faux tree, artificial tree, silk flowers | short: Faux plant; icon: flower
Plant, potted | 5 | plant, houseplant, live plant, indoor tree | icon: flower
# Art and decor | Living room | clock-outline
Clock, grandfather | 20 | tall case clock, floor clock, longcase clock | value; parts: case, pendulum, weights; short: Tall clock
Clock, grandmother | 12 | granddaughter clock
Clock, wall | 2 | clock, cuckoo clock, regulator
Clock, mantel | 1 | table clock, carriage clock, anniversary clock
# Art and decor | Living room | fireplace
Fireplace, electric | 15 | fireplace, faux fireplace, fireplace console
Fireplace tools | 3 | fireplace equipment, fire irons, poker set, andirons, grate
Screen, fireplace | 3 | fire screen, fire guard, fender
Mantel | 12 | mantelpiece, fireplace surround
Rack, firewood | 5 | log holder, log rack, wood box, coal scuttle
Stove, wood | 18 | pellet stove, potbelly stove, wood burner
# Rugs and curtains | Living room | rug
Rug, large | 10 | rug, area rug, carpet, room size rug, 8x10 rug, 9x12 rug | short: Rug
Rug, small | 3 | throw rug, scatter rug, small carpet, mat, doormat, 5x7 rug
Rug, runner | 3 | hall runner, stair runner, carpet runner
Rug, oriental | 10 | persian rug, turkish carpet, hand knotted rug, kilim | value
Rug, hide | 3 | cowhide, sheepskin, bearskin
Pad, rug | 4 | carpet pad, underlay, carpet padding
Curtain rods | 2 | drapery rods, curtain poles, traverse rod
Curtains | 3 | drapes, draperies, valance, window treatments
Blinds | 3 | window shades, venetian blinds, shutters, roller shades
`;
