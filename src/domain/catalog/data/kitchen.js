export default `
# Dining furniture | Dining room | table-chair
Table, dining | 30 | table, dining room table, dinner table, extension table, farmhouse table | short: Dining table; parts: top, legs, leaf
Table, dining, large | 45 | 8 seat dining table, long table, harvest table | parts: top, base, leaves
Table, dining, round | 25 | round table, pedestal table, oval table | parts: top, pedestal
Table, dining, glass | 28 | glass table, glass top dining table | parts: glass top, base
Table leaf | 2 | table leaves, table extension, table pads
Chair, dining | 5 | dining room chair, dining side chair, parsons chair, dinette chair | short: Dining chair; icon: seat
Chair, dining arm | 8 | captain's chair, host chair, carver | short: Dining armchair; icon: seat
Bench, dining | 10 | table bench, kitchen bench, harvest bench
Dining set | 60 | dinette set, table and chairs, dining room suite | parts: table, chair 1, chair 2, chair 3, chair 4
# Dining furniture | Dining room | buffet
Buffet | 30 | sideboard, buffet base, dining credenza
Hutch | 20 | hutch top, buffet top, welsh dresser
Cabinet, china | 45 | china closet, china hutch, breakfront, buffet and hutch, dish cabinet | short: China cabinet; parts: base, top, glass shelves
Cabinet, corner | 20 | corner hutch, corner cupboard
Server | 15 | serving table, huntboard, dining server
Cart, bar | 8 | tea cart, serving cart, drinks trolley, tea wagon | short: Bar cart
Cabinet, bar | 20 | liquor cabinet, wine cabinet, drinks cabinet, cellarette
Bar, home | 35 | bar, portable bar, dry bar, bar counter
Rack, wine | 6 | wine holder, bottle rack | short: Wine rack; icon: bottle-wine
Silver chest | 1 | silverware, flatware chest, sterling, silver tea service | value
China set | 6 | fine china, dinnerware, crystal, stemware | value
Humidor | 2 | cigar box, cigar cabinet
Stand, smoking | 2 | ashtray stand, pipe stand
# Kitchen furniture | Kitchen | table-chair
Table, kitchen | 15 | breakfast table, dinette table | short: Kitchen table
Chair, kitchen | 5 | breakfast chair | short: Kitchen chair; icon: seat
Stool, bar | 4 | barstool, counter stool, kitchen stool, bar chair, high stool | short: Bar stool; icon: stool
Table, pub | 12 | bar table, high top table, counter height table
Breakfast nook | 40 | banquette, corner bench, booth | parts: table, long bench, corner, short bench
Island, kitchen | 25 | island, rolling island | short: Island
Butcher block | 12 | chopping block, prep table, stainless work table
Cart, microwave | 10 | kitchen cart, microwave stand, kitchen trolley | short: Kitchen cart
Rack, baker's | 18 | bakers shelf, kitchen rack, kitchen shelves | short: Baker's rack
Cabinet, pantry | 25 | pantry, kitchen cabinet, kitchen cupboard, larder
Bin, produce | 3 | potato bin, vegetable rack, bread box, flour bin
Cabinet, Hoosier | 35 | pie safe, jelly cupboard
Rack, pot | 4 | pan rack, hanging pot rack
Trash can, kitchen | 3 | trash can, garbage can, step can, kitchen bin | short: Trash can; icon: trash-can
Stool, step | 2 | stepstool, kick stool, kitchen steps | short: Step stool; icon: ladder
Pots and pans | 4 | cookware, stock pot, dutch oven, cast iron, wok
Rack, dish | 1 | dish drainer
Cutting board | 1 | knife block, serving tray
# Appliances | Kitchen | fridge | serial
Refrigerator | 45 | fridge, icebox, fridge freezer, top freezer refrigerator, standard refrigerator
Refrigerator, side by side | 60 | large refrigerator, double door fridge, american fridge
Refrigerator, French door | 60 | 3 door fridge, bottom freezer refrigerator
Refrigerator, apartment | 28 | small refrigerator, narrow fridge
Refrigerator, mini | 7 | mini fridge, dorm fridge, compact refrigerator, bar fridge, beverage cooler | short: Mini fridge
Refrigerator, wine | 12 | wine cooler, wine fridge, wine chiller
Freezer, chest | 30 | freezer, deep freeze, deep freezer | short: Chest freezer
Freezer, upright | 45 | standing freezer, large freezer, tall freezer
Freezer, compact | 12 | small freezer, mini freezer
Kegerator | 14 | keg fridge, beer dispenser
Ice maker | 4 | ice machine
Water cooler | 5 | water dispenser, water purifier
Dishwasher | 18 | portable dishwasher, dish washing machine | icon: dishwasher
Trash compactor | 10 | garbage compactor
# Appliances | Kitchen | stove | serial
Range | 28 | stove, oven, cooker, gas range, electric range, 30 inch range, kitchen stove
Range, wide | 42 | 36 inch range, 48 inch range, double oven range, commercial stove
Range, apartment | 14 | 20 inch range, 24 inch range, small stove
Oven, wall | 18 | built-in oven, double oven
Cooktop | 5 | hob, stove top
Hot plate | 1 | induction burner, warming tray
Range hood | 6 | vent hood, extractor hood
Microwave | 4 | microwave oven | icon: microwave
# Small appliances | Kitchen | toaster-oven | serial
Toaster oven | 2 | countertop oven, convection oven
Toaster | 1 | bread toaster | icon: toaster
Air fryer | 2 | deep fryer
Coffee maker | 1 | coffee machine, keurig, coffee pot, percolator | icon: coffee-maker
Espresso machine | 2 | cappuccino machine, coffee grinder | icon: coffee-maker
Mixer, stand | 2 | mixer, kitchenaid, food mixer | short: Stand mixer
Blender | 1 | smoothie maker, vitamix | icon: blender
Food processor | 1 | chopper, cuisinart
Juicer | 1 | juice extractor
Slow cooker | 2 | crock pot
Pressure cooker | 2 | instant pot, multi cooker, canner
Rice cooker | 1 | food steamer
Bread maker | 2 | bread machine
Roaster oven | 3 | electric roaster, rotisserie
Griddle, electric | 1 | panini press, electric skillet
Waffle maker | 1 | waffle iron, sandwich maker
Kettle, electric | 1 | tea kettle | icon: kettle
Dehydrator | 2 | food dryer, freeze dryer
Meat slicer | 2 | meat grinder
Vacuum sealer | 1 | food saver
Ice cream maker | 2 | gelato machine
Soda maker | 1 | sodastream
Popcorn machine | 8 | popcorn cart, popper
# Appliances | Laundry | washing-machine | serial
Washer | 25 | washing machine, clothes washer, top load washer, automatic washer
Washer, front load | 27 | front loader, front loading washing machine
Dryer | 25 | clothes dryer, tumble dryer, electric dryer, gas dryer | icon: tumble-dryer
Washer and dryer, stacked | 45 | washer dryer combo, stackable washer dryer, laundry center
Washer, portable | 10 | mini washer, wringer washer, spin dryer
Steam closet | 22 | clothing care cabinet
Water heater | 18 | hot water tank, boiler
Water softener | 10 | brine tank, water filter system
Furnace | 25 | heat pump, air handler
# Laundry and cleaning | Laundry | broom
Pedestal, laundry | 8 | washer pedestal, dryer pedestal, laundry drawer | short: Pedestal
Ironing board | 2 | iron board | icon: iron-board
Iron | 1 | steam iron, clothes iron | icon: iron
Steamer, garment | 3 | clothes steamer
Ironing press | 10 | mangle, steam press, rotary iron
Rack, drying | 2 | clothes airer, clothes drying rack, dryer rack, clothes horse, laundry rack | short: Drying rack
Basket, laundry | 3 | clothes basket, wash basket | short: Laundry basket; icon: basket
Sorter, laundry | 6 | laundry cart
Sink, utility | 10 | laundry tub, wash tub
Vacuum cleaner | 4 | vacuum, upright vacuum, hoover, sweeper, dyson | short: Vacuum; icon: vacuum; serial
Vacuum, canister | 3 | tank vacuum | icon: vacuum; serial
Vacuum, stick | 1 | cordless vacuum, handheld vacuum, dustbuster | icon: vacuum; serial
Vacuum, robot | 1 | roomba, robotic mop | icon: robot-vacuum; serial
Carpet cleaner | 4 | rug shampooer, steam cleaner, steam mop | serial
Floor polisher | 4 | floor buffer, waxer, scrubber
Brooms and mops | 2 | broom, mop, dustpan, swiffer, cleaning supplies | short: Brooms, mops
Bucket | 1 | pail, mop bucket
# Heating and cooling | Living room | fan
Air conditioner, window | 8 | air conditioner, window unit, AC unit, aircon | serial; icon: air-conditioner
Air conditioner, portable | 10 | rolling AC, portable AC unit | serial; icon: air-conditioner
Cooler, evaporative | 12 | swamp cooler, air cooler | serial
Air purifier | 3 | air cleaner, air filter | serial; icon: air-purifier
Dehumidifier | 5 | moisture remover | serial
Humidifier | 2 | vaporizer, diffuser | serial
Fan, floor | 3 | fan, pedestal fan, standing fan, oscillating fan, tower fan | short: Fan
Fan, box | 2 | window fan, table fan, desk fan
Fan, ceiling | 4 | paddle fan | icon: ceiling-fan
Heater, space | 2 | heater, electric heater, portable heater, radiator, gas heater | icon: radiator
`;
