export default `
# Storage | Garage | package-variant
Tote, plastic | 4 | tote, storage bin, plastic bin, plastic tub, rubbermaid, storage container | short: Plastic tote
Tote, large | 7 | large bin, large storage tub, rolling tote
Tote, small | 2 | small bin, shoebox bin, milk crate
Paint cans | 1 | paint supplies, paint trays
Shelving, metal | 12 | metal shelves, shelving unit, steel rack, garage shelves, storage rack, utility shelves | short: Shelving; icon: bookshelf
Shelving, wire | 10 | wire rack, chrome rack, metro shelf | icon: bookshelf
Shelving, plastic | 8 | plastic shelves, resin shelf | icon: bookshelf
Shelving, wood | 14 | wooden shelves | icon: bookshelf
Cabinet, storage | 25 | utility cabinet, garage cabinet, metal cabinet | short: Storage cabinet; icon: cupboard
Locker | 14 | gym locker, metal locker, wall locker | icon: locker
Case, hard | 5 | pelican case, road case, flight case, ammo can
Barrel | 10 | 55 gallon drum, wine barrel, cask | icon: barrel
Table, folding | 5 | banquet table, utility table, plastic table | short: Folding table; icon: table-furniture
Table, card | 2 | bridge table, small folding table | icon: table-furniture
Chair, folding | 1 | metal folding chair, card chair, bridge chair | short: Folding chair; icon: seat
Trash can, outdoor | 8 | large garbage can, wheelie bin, trash barrel, ash can | short: Garbage can; icon: trash-can
Bin, recycling | 3 | recycle bin | icon: recycle
Cart, utility | 8 | rolling cart, service cart, shop cart | icon: cart
Cart, shopping | 2 | grocery cart, folding cart | icon: cart
# Holiday | Attic | pine-tree
Christmas tree, artificial | 10 | christmas tree, fake christmas tree, holiday tree, tree bag | short: Christmas tree
Decorations, holiday | 4 | christmas decorations, halloween decorations, christmas ornaments, christmas lights | short: Decorations
Decoration, yard | 6 | inflatable, lawn reindeer, nativity, skeleton
Wreath | 2 | garland
Stand, Christmas tree | 1 | tree stand
Wrapping paper holder | 2 | gift wrap
# Tools | Garage | tools
Workbench | 25 | work bench, work table, shop table, tool bench
Workbench, folding | 5 | workmate, portable work stand, miter saw stand
Toolbox | 2 | tool box, small tool chest, tool bag, hand tools, tools | icon: toolbox
Tool chest, rolling | 20 | tool chest, large tool chest, tool cabinet, roll cab, mechanic's chest | short: Tool chest; icon: toolbox; parts: top chest, base
Tool chest, bench top | 7 | medium tool chest, top box | icon: toolbox
Toolbox, truck | 14 | job box, gang box, truck bed box | icon: toolbox
Parts organizer | 2 | hardware bins, nuts and bolts, parts cabinet
Pegboard | 2 | tool rack, tool board
Sawhorse | 3 | saw horses, trestle
Vise | 1 | bench vice, clamps
Anvil | 2 | forge
Ladder, step | 5 | ladder, stepladder, 6 foot ladder, A-frame ladder | short: Stepladder; icon: ladder
Ladder, extension | 10 | long ladder, 24 foot ladder, aluminum ladder | short: Long ladder; icon: ladder
Ladder, multi-position | 6 | folding ladder, telescoping ladder, little giant | icon: ladder
Scaffold | 20 | scaffolding, work platform | icon: ladder
Hand truck | 4 | dolly, appliance dolly, sack truck, furniture dolly | icon: dolly
Work light | 2 | shop light, flood light
Extension cords | 1 | cord reel, cables, rope, air hose
Level | 1 | spirit level, straight edge
Sledgehammer | 1 | crowbar
Axe | 1 | hatchet, maul, pickaxe
Tarp | 1 | drop cloth
Moving blankets | 4 | furniture pads
Lumber, bundle | 6 | boards, wood, plywood, planks, trim
Pipes, bundle | 3 | poles, conduit, tubing
Door, loose | 6 | door, screen door, barn door, window sash
Bathtub | 40 | clawfoot tub
Toilet | 10 | bidet, sink basin
Flooring, box | 2 | laminate, building materials
Tiles, box | 1 | ceramic tile, floor tiles
Fire extinguisher | 1 | extinguisher | icon: fire-extinguisher
Gas can, empty | 1 | fuel can, jerry can
# Power tools | Workshop | saw-blade | serial
Saw, table | 15 | bench saw, contractor saw, cabinet saw | short: Table saw
Saw, miter | 6 | chop saw, mitre saw, compound saw | short: Miter saw
Saw, band | 14 | bandsaw | short: Band saw
Saw, radial arm | 18 | radial saw
Saw, scroll | 3 | fret saw
Saw, circular | 1 | saw, skilsaw
Saw, reciprocating | 1 | sawzall, jigsaw
Saw, tile | 5 | wet saw
Drill press | 12 | pillar drill, bench drill
Drill, power | 1 | power tools, cordless drill, impact driver | short: Power tool
Nail gun | 1 | nailer, stapler
Lathe | 22 | wood lathe, metal lathe
Planer | 6 | thickness planer
Jointer | 14 | joiner, shaper
Router table | 7 | wood router
Sander | 3 | belt sander, disc sander, orbital sander
Grinder, bench | 2 | grinder, angle grinder, buffer
Milling machine | 30 | CNC machine, mill
Dust collector | 14 | dust extractor
Air compressor | 8 | compressor, pancake compressor, tire inflator | short: Compressor
Air compressor, upright | 22 | large compressor, 60 gallon compressor
Welder | 6 | welding machine, MIG welder, plasma cutter, welding cart
Generator | 10 | portable generator, inverter | icon: engine
Pressure washer | 6 | power washer, jet washer
Vacuum, shop | 5 | shop vac, wet dry vac, wet vacuum | short: Shop vac; icon: vacuum
Paint sprayer | 4 | airless sprayer
Sandblaster | 12 | blast cabinet
Cement mixer | 20 | concrete mixer
Pump, utility | 2 | sump pump, water pump, pool pump
Press, shop | 15 | hydraulic press, reloading press
Heater, shop | 4 | torpedo heater, kerosene heater, garage heater
Fan, shop | 8 | drum fan, air mover | icon: fan
Solar panel | 4 | portable solar | icon: solar-panel
# Automotive | Garage | car
Tire | 4 | tyre, spare tire, wheel, snow tires, rims | icon: tire
Jack, floor | 2 | car jack, hydraulic jack, jack stands
Ramps, car | 4 | loading ramps, auto ramps
Creeper | 2 | mechanic's creeper
Engine hoist | 15 | cherry picker
Stand, engine | 6 | motorcycle stand, motorcycle lift
Battery charger | 1 | jump starter, EV charger, car charger
Cargo box, roof | 18 | roof box, car top carrier, thule
Rack, roof | 4 | crossbars, kayak rack, ski rack
Carrier, hitch | 8 | cargo carrier, trailer hitch
Auto parts | 5 | car parts, bumper, van seat
Engine | 15 | motor, transmission
Hardtop | 50 | jeep top
Tonneau cover | 12 | truck bed cover
Truck cap | 150 | camper shell, truck topper, canopy shell
# Vehicles | Garage | motorbike | serial
Motorcycle | 70 | motorbike, cruiser, street bike, harley
Dirt bike | 45 | motocross bike, minibike, pit bike
Moped | 35 | motor scooter, vespa | icon: moped
ATV | 75 | four wheeler, quad, 4 wheeler, all terrain vehicle | icon: atv
UTV | 180 | utility vehicle, gator | icon: atv
Golf cart | 150 | golf car | icon: golf-cart
Go-kart | 40 | go cart | icon: go-kart
Snowmobile | 85 | snow machine, skidoo | icon: snowmobile
Personal watercraft | 100 | jet ski, waverunner, seadoo | icon: sail-boat
Trailer, utility | 110 | trailer, boat trailer, small trailer | icon: truck-trailer
Camper, pop-up | 450 | camper, tent trailer, travel trailer, caravan | icon: rv-truck
# Lawn and garden | Shed | mower | serial
Mower, push | 15 | lawn mower, power mower, walk behind mower, self propelled mower, electric mower | short: Lawn mower
Mower, riding | 60 | lawn tractor, ride on mower, garden tractor, riding lawn mower | short: Riding mower
Mower, zero-turn | 80 | zero turn lawn mower
Mower, reel | 5 | hand mower, manual lawn mower
Mower, robot | 3 | robotic lawn mower | icon: robot-mower
Trimmer, string | 3 | weed eater, weed whacker, weed wacker, strimmer, brush cutter | short: Weed trimmer
Trimmer, hedge | 2 | hedge clippers, hedge cutter
Edger | 3 | lawn edger
Blower, leaf | 3 | blower, backpack blower, leaf vacuum | short: Leaf blower
Blower, snow | 18 | snowblower, snow thrower | short: Snow blower; icon: snowflake
Chainsaw | 2 | chain saw, pole saw
Tiller | 12 | rototiller, cultivator, rotavator
Chipper | 18 | wood chipper, mulcher, garden shredder
Log splitter | 22 | wood splitter
# Lawn and garden | Shed | shovel
Garden tools, bundle | 4 | yard tools, long handled tools, lawn tools, hoe, pitchfork | short: Garden tools
Shovel | 1 | spade, snow shovel, post hole digger
Rake | 1 | leaf rake, push broom
Pruners | 1 | loppers, garden shears
Wheelbarrow | 8 | wheel barrow, wheelbarrel, barrow
Cart, garden | 10 | yard cart, dump cart, garden wagon, lawn cart
Spreader | 4 | seed spreader, fertilizer spreader, lawn spreader
Sweeper, lawn | 14 | leaf sweeper, grass catcher, bagger
Aerator | 8 | dethatcher
Roller, lawn | 12 | garden roller, sod roller
Sprayer, garden | 2 | pump sprayer
Watering can | 1 | sprinkling can
Hose, garden | 2 | hose, water hose, sprinkler | short: Hose
Hose reel | 4 | hose cart, hose box
Bench, potting | 18 | potting table, garden work table
Composter | 12 | compost bin, compost tumbler
Barrel, rain | 10 | water butt
Trellis | 4 | lattice, tomato cages, plant supports
Fencing, roll | 5 | fence panels, chicken wire, garden gate
Garden bed, raised | 14 | planter box, window box
Greenhouse, portable | 20 | cold frame, grow tent | icon: greenhouse
Shed, disassembled | 70 | storage shed, garden shed, utility shed
Doghouse | 15 | dog house, outdoor kennel | icon: dog
Chicken coop | 40 | hen house
Hutch, rabbit | 16 | bunny cage
Beehive | 6 | bee boxes, beekeeping equipment | icon: beehive-outline
Clothesline | 3 | clothes line, washing line, clothes pole, rotary dryer
# Outdoor furniture | Patio | table-picnic
Table, patio | 20 | outdoor table, garden table, deck table, umbrella table, lawn table | short: Patio table
Table, patio side | 3 | small outdoor table, outdoor end table, outdoor coffee table | short: Side table
Table, picnic | 30 | picnic table with benches
Bench, picnic | 6 | picnic seat
Bench, garden | 14 | outdoor bench, park bench, patio bench, porch bench | short: Garden bench
Table, bistro | 8 | cafe table, small round patio table
Chair, patio | 6 | outdoor chair, garden chair, deck chair, wrought iron chair, metal chair, porch chair | short: Patio chair; icon: seat
Chair, lawn | 2 | aluminum chair, plastic chair, beach chair, webbed chair | short: Lawn chair; icon: seat
Chair, Adirondack | 12 | muskoka chair | short: Adirondack; icon: seat
Rocker, porch | 12 | outdoor rocking chair, patio rocker | icon: seat
Lounger, patio | 14 | outdoor chaise lounge, sun lounger, pool chair, zero gravity chair | short: Lounger
Sofa, patio | 35 | outdoor sofa, outdoor couch, outdoor loveseat, garden settee | short: Patio sofa; icon: sofa
Sectional, patio | 80 | outdoor sectional, conversation set | icon: sofa; parts: left section, corner section, right section, cushions
Patio set | 45 | patio furniture, outdoor dining set, bistro set, lawn furniture | parts: table, chair 1, chair 2, chair 3, chair 4
Glider, porch | 22 | outdoor glider, glider bench, lawn glider
Swing, porch | 20 | swing, lawn swing, garden swing, patio swing
Hammock | 2 | rope hammock
Stand, hammock | 8 | hammock frame
Cushions, patio | 5 | outdoor cushions
Rug, outdoor | 5 | patio mat, artificial turf | icon: rug
Umbrella, patio | 4 | umbrella, parasol, market umbrella, cantilever umbrella, beach umbrella, outdoor umbrella | short: Umbrella; icon: umbrella-beach
Base, umbrella | 2 | patio umbrella stand, parasol base | short: Umbrella base
Deck box | 16 | outdoor storage box, patio box, cushion box
Gazebo, disassembled | 35 | pergola
Awning | 8 | shade sail, sun shade
Canopy, pop-up | 5 | easy up, shade tent, party tent
Arbor | 15 | garden arch
Bar, outdoor | 25 | tiki bar, patio bar, cooler cart
# Outdoor cooking | Patio | grill
Grill, gas | 22 | grill, barbecue, propane grill, barbecue grill, large grill | short: Grill
Grill, charcoal | 10 | kettle grill, weber, charcoal barbecue
Grill, portable | 3 | small grill, hibachi, tabletop barbecue
Grill, ceramic | 15 | kamado, big green egg
Smoker | 16 | pellet grill, traeger, meat smoker
Griddle, outdoor | 16 | flat top grill, blackstone
Oven, pizza | 6 | outdoor oven
Fryer, turkey | 4 | outdoor burner, crawfish boiler
Propane tank, empty | 2 | gas cylinder, gas bottle | icon: propane-tank
Fire pit | 10 | fire bowl, fire table, chiminea, outdoor fireplace | icon: fire
Heater, patio | 12 | outdoor heater, propane heater | icon: fire
# Garden decor | Patio | flower
Planter, large | 5 | planter, large pot, garden urn | short: Planter
Flower pot | 1 | plant pot, clay pot, small planter, hanging basket
Birdbath | 4 | bird bath
Bird feeder | 1 | birdhouse, shepherd's hook
Fountain | 10 | water feature, garden fountain | icon: fountain
Statue, garden | 5 | lawn ornament, gnome, concrete statue, yard art
Sundial | 3 | gazing ball
Lights, outdoor | 2 | string lights, tiki torches, solar lights
Flagpole | 3 | flag | icon: flag
Weather vane | 3 | wind spinner, wind chimes, windmill
Mailbox | 3 | letter box | icon: mailbox
Stepping stones | 2 | pavers, bricks
# Outdoor play | Yard | slide
Swing set | 50 | playset, outdoor gym, jungle gym, play structure, child's swings | parts: frame, swings, slide, hardware
Slide, child's | 12 | slide, outdoor slide, kid's slide
Playhouse | 35 | play house, wendy house
Sandbox | 10 | sand pit
Table, water play | 6 | water table, sensory table
Trampoline | 30 | outdoor trampoline | parts: frame, mat, net, springs
Seesaw | 8 | teeter totter
Bounce house | 10 | bouncy castle, inflatable slide
Pool, wading | 5 | kiddie pool, paddling pool | icon: pool
Pool, above-ground | 35 | swimming pool | icon: pool
Pool equipment | 6 | pool cleaner, pool ladder, pool toys, floats | icon: pool
Hot tub | 200 | spa, jacuzzi, whirlpool tub | serial; icon: hot-tub
Hot tub, inflatable | 20 | portable spa, cold plunge | icon: hot-tub
Sauna | 90 | infrared sauna | parts: walls, roof, floor, bench, door
Wagon, child's | 6 | wagon, radio flyer, folding wagon, beach wagon | short: Wagon
Tricycle | 4 | trike, big wheel | icon: bike
Ride-on toy | 10 | power wheels, pedal car, kid's electric car, toy car, cozy coupe
`;
