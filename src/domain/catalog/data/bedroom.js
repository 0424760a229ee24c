export default `
# Beds | Primary bedroom | bed
Bed, queen | 65 | bed, queen size bed, queen bed with box spring and mattress | short: Queen bed; parts: bed
Bed, king | 70 | king size bed, eastern king, king bed with box spring and mattress | short: King bed; parts: bed; icon: bed-king
Bed, California king | 75 | cal king bed, western king | parts: bed
Bed, canopy | 80 | four poster bed, 4 post bed, poster bed | parts: headboard, footboard, rails, posts, mattress, box spring
Bed, sleigh | 75 | scroll bed | parts: bed
Bed, platform | 50 | low bed, slat bed | parts: headboard, platform, rails, slats, mattress
Bed, divan | 55 | divan base | parts: base, mattress, headboard
Bed, adjustable | 60 | adjustable base, power bed, electric bed, sleep number | parts: base, mattress, headboard
Bed, storage | 70 | captain's bed, bed with drawers, ottoman bed | parts: headboard, footboard, drawer base, slats, mattress
Bed, water | 40 | waterbed, waterbed base | parts: headboard, frame, pedestal, bladder
Mattress, queen | 30 | mattress, queen size mattress, memory foam mattress
Mattress, king | 38 | king size mattress, california king mattress
Box spring, queen | 28 | box spring, queen foundation, bed base
Box spring, king half | 18 | king box spring, split box spring, king foundation
Headboard | 10 | bed head, queen headboard, king headboard, twin headboard
Headboard, bookcase | 18 | storage headboard, pier headboard
Footboard | 6 | bed foot
Bed rails | 3 | side rails
Bed slats | 2 | slats, bunkie board
Bed frame, metal | 4 | bed frame, hollywood frame, folding frame
Mattress topper | 5 | mattress pad, foam topper, featherbed
# Beds | Bedroom | bed-single
Bed, full | 60 | double bed, full size bed, double bed with box spring and mattress | short: Full bed; parts: bed
Bed, twin | 40 | single bed, twin size bed, twin XL bed, single bed with box spring and mattress | short: Twin bed; parts: bed
Bed, bunk | 70 | bunk beds, bunkbed set of 2, twin over full | short: Bunk bed; icon: bunk-bed; parts: end frames, rails, ladder, upper mattress, lower mattress
Bed, loft | 55 | high sleeper, cabin bed | parts: end frames, rails, ladder, mattress
Bed, trundle | 45 | pull out bed, pop up trundle | parts: frame, trundle, upper mattress, lower mattress
Daybed | 40 | day bed | parts: back, sides, spring, mattress
Bed, Murphy | 60 | wall bed, cabinet bed | parts: cabinet, frame, mattress
Bed, rollaway | 20 | folding bed, guest bed, fold up bed
Mattress, full | 25 | double mattress
Mattress, twin | 18 | single mattress, twin XL mattress, bunk mattress
Mattress, futon | 12 | futon pad, floor mattress, tatami
Mattress, air | 2 | air bed, inflatable bed, blow up mattress
Box spring, full | 24 | double box spring, full foundation
Box spring, twin | 17 | single box spring, twin foundation
# Bedroom furniture | Primary bedroom | dresser
Dresser, double | 40 | dresser, 6 drawer dresser, long dresser, bureau, lowboy | short: Dresser
Dresser, single | 25 | small dresser, 3 drawer dresser, 4 drawer dresser
Dresser, triple | 50 | large dresser, 9 drawer dresser
Dresser, with mirror | 50 | mirrored dresser | parts: dresser, mirror, mirror supports
Chest of drawers | 25 | chest, drawers, tallboy, tall dresser, 5 drawer chest, chiffonier, bureau | short: Chest
Chest, highboy | 35 | stacked chest, gentleman's chest, door chest
Chest, bachelor | 12 | small chest, 3 drawer chest
Chest, lingerie | 12 | semainier, narrow chest
Chest, media | 20 | TV chest, TV dresser
Chest, cedar | 15 | hope chest, blanket chest, dowry chest | icon: treasure-chest
Nightstand | 5 | night table, bedside table, night stand, bedside cabinet, bedside chest | icon: dresser-outline
Armoire | 45 | wardrobe, large wardrobe, double wardrobe, 2 door wardrobe, 3 door wardrobe, wardrobe cabinet, clothes cupboard, linen press | icon: wardrobe
Wardrobe, small | 22 | chifforobe, single wardrobe, portable closet, small armoire | icon: wardrobe
Armoire, jewelry | 6 | jewelry chest, jewelry cabinet, jewelry stand | short: Jewelry chest
Jewelry box | 1 | jewel case, watch box, jewelry | value
Vanity | 18 | dressing table, makeup table, vanity dresser, vanity table
Bench, vanity | 3 | vanity stool, vanity chair, dressing stool
Bench, bedroom | 8 | bed bench, end of bed bench | short: Bench
Chair, boudoir | 10 | bedroom chair | icon: seat
Mirror, dresser | 6 | bureau mirror, vanity mirror | icon: mirror
Mirror, floor | 7 | cheval mirror, full length mirror, standing mirror | short: Floor mirror; icon: mirror
Valet stand | 3 | clothes valet, suit stand
Trouser press | 3 | pants press
Washstand | 10 | dry sink, basin stand
Bed steps | 3 | bedside steps
Bedding | 4 | comforter, duvet, quilt, blankets, linens
Pillows | 3 | bed pillows, bolster
# Storage | Closet | hanger
Rack, shoe | 4 | shoe shelf, shoe organizer, shoe tower | short: Shoe rack
Rack, garment | 6 | clothes rack, clothing rail, rolling rack | short: Clothes rack
Closet organizer | 15 | closet system, closet shelves | short: Organizer
Drawers, plastic | 6 | plastic drawer unit, storage tower, rolling drawers | short: Plastic drawers
Bin, under-bed | 3 | underbed storage, underbed drawer
Garment bag | 3 | suit bag, hanging clothes
Fur coat | 2 | furs, mink, stole | value
Wedding gown, boxed | 3 | bridal gown, wedding dress | value
Hat box | 2 | hatbox
Rack, luggage | 2 | suitcase stand
# Storage | Closet | bag-suitcase
Suitcase | 5 | luggage, large suitcase, valise, travel bag
Suitcase, carry-on | 2 | small suitcase, roller bag, overnight bag | short: Carry-on
Briefcase | 1 | attache case, laptop bag
Bag, duffel | 4 | duffle bag, sea bag, gym bag, kit bag
Bag, travel | 2 | flight bag, weekender, holdall, tote bag
Backpack | 2 | rucksack, hiking pack, knapsack
Footlocker | 6 | foot locker, army trunk, tough box, gorilla box
Military gear | 6 | pro gear, professional equipment, uniforms, body armor, field gear
Bag, soft goods | 4 | bag, bag of clothes, trash bag, vacuum bag, laundry bag
# Nursery | Nursery | cradle
Crib | 15 | baby bed, baby crib, cot, convertible crib | parts: headboard, footboard, sides, spring, mattress
Mattress, crib | 4 | baby mattress, toddler mattress
Bassinet | 5 | bassinette, cradle, moses basket, co-sleeper, bedside sleeper
Bed, toddler | 15 | youth bed, child's bed, kid's bed, race car bed, junior bed | short: Toddler bed
Table, changing | 12 | baby changer, diaper station, bathinette | short: Changing table
Chair, glider | 18 | glider, nursing chair, glider rocker | short: Glider
Chair, high | 5 | highchair, baby chair, feeding chair, booster chair | short: High chair
Playpen | 5 | pack n play, pack and play, play yard, travel crib, portable crib
Stroller | 6 | baby carriage, pram, buggy, pushchair, umbrella stroller | icon: baby-carriage
Stroller, double | 10 | jogging stroller, twin stroller, stroller wagon | icon: baby-carriage
Car seat | 4 | child seat, infant seat, booster seat, baby carrier | icon: car-child-seat
Swing, baby | 6 | infant swing
Bouncer, baby | 4 | jumper, exersaucer, activity center, bouncy seat | short: Bouncer
Walker, baby | 3 | push walker
Gate, baby | 2 | safety gate, pet gate, stair gate | short: Baby gate
Bathtub, baby | 2 | baby bath, infant tub
Diaper pail | 2 | diaper genie, nappy bin
Potty chair | 1 | training potty
Dresser, child's | 14 | child's chest, kid's dresser, nursery dresser, baby dresser
# Toys | Playroom | teddy-bear
Toy chest | 6 | toy box, toy bin, toys
Toy organizer | 8 | toy shelf, toy storage rack
Table, child's | 5 | kid's table, play table, activity table, lego table | short: Child's table
Chair, child's | 3 | kid's chair, toddler chair, child's rocker | short: Child's chair
Desk, child's | 10 | kid's desk, school desk
Dollhouse | 8 | doll house, barbie house
Doll furniture | 3 | doll crib, doll stroller, doll bed
Play kitchen | 10 | toy kitchen, toy workbench
Rocking horse | 6 | hobby horse, spring horse
Easel, child's | 4 | kid's easel, chalkboard easel
Table, train | 12 | model railroad, train set, train layout
Play tent | 3 | teepee, play tunnel, ball pit
Play mat | 2 | foam tiles
Play gym, baby | 2 | baby gym, activity mat
Stuffed animal, large | 5 | plush toy, teddy bear
Climber, toddler | 10 | climbing triangle, play couch
Learning tower | 5 | kitchen helper, toddler stool
Toy, large | 5 | big toy, toy truck, remote control car
Board games | 3 | games, puzzles
# Bathroom | Bathroom | shower
Hamper | 4 | clothes hamper, laundry hamper, linen basket | icon: basket
Cabinet, bathroom | 8 | medicine cabinet, bath cabinet, bathroom vanity | short: Cabinet
Cabinet, linen | 15 | linen tower, linen cupboard, towel cabinet
Shelf, over-toilet | 7 | space saver, bathroom shelf, bathroom etagere | short: Bath shelf
Rack, towel | 2 | towel stand, towel warmer | short: Towel rack
Scale, bathroom | 1 | scale, weighing scales | short: Scale
Shower caddy | 2 | shower rod, toilet paper stand
Wastebasket | 1 | waste paper basket, small trash can, waste bin | icon: trash-can
Hair dryer, salon | 10 | hood dryer
Chair, barber | 22 | salon chair, styling chair, dental chair
Foot spa | 1 | foot massager, foot bath
# Medical | Bedroom | wheelchair
Bed, hospital | 50 | medical bed, home care bed | serial; parts: head end, foot end, spring, side rails, mattress
Wheelchair | 8 | transport chair, manual wheelchair
Wheelchair, power | 20 | electric wheelchair, power chair | serial
Scooter, mobility | 22 | medical scooter, power scooter | serial
Walker | 3 | rollator, walking frame, knee scooter
Crutches | 1 | canes, walking sticks
Chair, lift | 32 | power lift recliner, riser recliner
Chair, shower | 4 | bath bench, transfer bench, shower stool
Commode, bedside | 5 | toilet chair, raised toilet seat
Table, overbed | 5 | hospital table, bed tray
Oxygen concentrator | 3 | oxygen machine | serial
CPAP machine | 1 | breathing machine, nebulizer | serial
Lift, patient | 15 | hoyer lift, hoist
Table, massage | 6 | treatment table, portable massage bed
`;
