export default `
# Cycling | Garage | bike
Bicycle | 10 | bike, adult bike, mountain bike, road bike, 10 speed, cruiser bicycle | serial
Bicycle, child's | 5 | kid's bike, small bike, BMX, balance bike | short: Child's bike
Bicycle, electric | 12 | e-bike, ebike | serial; icon: bicycle-electric
Bicycle, tandem | 18 | cargo bike, adult tricycle | serial
Bicycle, folding | 5 | fold up bike | serial
Unicycle | 2 | one wheel cycle | icon: unicycle
Pogo stick | 1 | stilts
Trailer, bicycle | 8 | bike trailer, child trailer
Rack, bicycle | 5 | bike rack, bike carrier, bike stand
Scooter, kick | 2 | scooter, kid's scooter, razor | icon: scooter
Scooter, electric | 4 | e-scooter | serial; icon: scooter-electric
Hoverboard | 2 | segway, onewheel | serial
Skateboard | 1 | longboard | icon: skateboard
Skates | 1 | rollerblades, ice skates, roller skates | icon: roller-skate
Helmet | 1 | bike helmet, motorcycle helmet
# Fitness | Gym | run | serial
Treadmill | 35 | running machine, folding treadmill
Treadmill, under-desk | 6 | walking pad
Elliptical | 35 | cross trainer, elliptical machine, exercise machine
Bike, exercise | 15 | stationary bike, spin bike, peloton, exercycle, air bike | short: Exercise bike; icon: bike
Bike, recumbent | 22 | recumbent exercise bike | icon: bike
Rowing machine | 16 | rower, erg | icon: rowing
Stair climber | 25 | stepper, stairmaster, step machine
Ski machine | 14 | nordictrack, ski trainer
Mirror, fitness | 6 | smart gym, tonal
Vibration plate | 4 | power plate
Tanning bed | 45 | sunbed
# Fitness | Gym | dumbbell
Home gym | 55 | weight machine, multi gym, bowflex, universal gym, cable machine, exercise equipment | parts: frame, bench, weight stack, attachments
Rack, squat | 30 | power rack, power cage, smith machine | short: Squat rack; parts: uprights, crossbars, hardware
Bench, weight | 10 | workout bench, bench press, exercise bench, sit up bench | short: Weight bench
Dumbbells | 1 | weights, free weights, hand weights
Weight plates | 2 | barbell weights, bumper plates, weight set
Barbell | 1 | weight bar, curl bar, olympic bar
Kettlebell | 1 | kettle bell | icon: kettlebell
Ball, medicine | 1 | slam ball
Rack, weight | 7 | dumbbell rack, plate tree | short: Weight rack
Leg press | 40 | leg machine, hack squat
Power tower | 20 | pull up bar, dip station
Pilates reformer | 22 | total gym
Table, inversion | 14 | teeter, back stretcher
Punching bag | 7 | heavy bag, boxing bag, speed bag | icon: boxing-glove
Mat, exercise | 2 | yoga mat, gym mats, tumbling mat, foam roller | short: Exercise mat; icon: yoga
Ball, exercise | 4 | yoga ball, stability ball, balance trainer
Trampoline, mini | 4 | rebounder
Plyo box | 5 | aerobic step, jump box
Balance beam | 6 | gymnastics bar, ballet barre
Trainer, bicycle | 3 | bike trainer, bike rollers
# Games | Family room | billiards
Table, pool | 70 | billiard table, snooker table, slate pool table | short: Pool table; parts: frame, slates, legs, rails, cues and balls
Table, ping pong | 30 | table tennis table | short: Ping pong; icon: table-tennis
Table, foosball | 25 | table soccer, fussball | short: Foosball
Table, air hockey | 35 | air hockey
Table, shuffleboard | 55 | shuffle board
Table, poker | 22 | casino table | icon: cards-playing
Rack, cue | 3 | pool cues, pool sticks
Dartboard | 2 | dart board cabinet, darts | icon: bullseye
Pinball machine | 35 | pin ball | serial
Arcade cabinet | 35 | arcade game, video arcade machine | serial
Slot machine | 10 | pachinko | serial; icon: slot-machine
Jukebox | 30 | juke box | serial
Vending machine | 50 | soda machine
Gumball machine | 4 | candy machine
# Sport | Garage | basketball
Golf clubs | 4 | golf bag, set of clubs | icon: golf
Cart, golf push | 4 | golf trolley, golf caddy, pull cart | icon: golf
Net, practice | 5 | golf net, batting net, pitchback, putting green
Basketball hoop | 22 | basketball goal, backboard, basketball stand
Wrestling mat | 12 | gymnastics mat, landing mat
Goal, soccer | 8 | hockey net, lacrosse goal, soccer net | icon: soccer
Sports equipment | 5 | sports bag, sporting goods, balls, sports gear, football gear | short: Sports gear
Hockey gear | 6 | hockey bag, hockey sticks, lacrosse sticks | icon: hockey-sticks
Baseball gear | 2 | bats, softball bag, cricket bag | icon: baseball-bat
Rackets | 1 | tennis racquet, pickleball paddles, badminton set | icon: tennis
Ball machine | 5 | pitching machine
Bowling ball | 1 | bowling bag | icon: bowling
Lawn games | 4 | croquet set, bocce, horseshoes, volleyball set
Cornhole boards | 5 | bean bag toss
Skis | 2 | snow skis, ski bag, ski poles, cross country skis | icon: ski
Snowboard | 2 | snow board | icon: snowboard
Ski boots | 1 | boot bag | icon: ski
Snowshoes | 1 | crampons | icon: snowshoeing
Sled | 3 | toboggan, sledge, snow tube | icon: sledding
Saddle | 6 | horse tack, saddle stand, tack trunk | icon: horse
Climbing gear | 4 | crash pad, climbing ropes
Bow, archery | 3 | compound bow, crossbow, arrows | icon: bow-arrow
Target, archery | 5 | shooting target | icon: bullseye
Hunting gear | 8 | deer stand, hunting blind, decoys
Rifle | 2 | firearm, gun, shotgun, long gun, gun case | serial; value
Handgun | 1 | pistol, revolver | serial; value
Sword | 1 | saber, knife collection | icon: sword
Safe, gun | 30 | rifle safe, gun vault | serial; icon: safe
Cabinet, gun | 16 | gun rack, rifle cabinet
# Boating | Garage | kayaking
Kayak | 28 | sit on top kayak, fishing kayak
Canoe | 50 | open canoe
Boat, small | 90 | boat, rowboat, dinghy, jon boat, pedal boat | serial; icon: sail-boat
Sailboat | 130 | sailing dinghy, catamaran | serial; icon: sail-boat
Boat, inflatable | 8 | raft, rubber boat, towable tube
Paddleboard | 12 | SUP, stand up paddle board
Surfboard | 7 | surf board, boogie board, bodyboard | icon: surfing
Windsurfer | 16 | sailboard, kiteboard | icon: surfing
Water skis | 3 | wakeboard, kneeboard | icon: ski-water
Paddles | 1 | oars
Life jackets | 2 | life vests
Motor, outboard | 8 | boat motor, trolling motor | serial
Scuba gear | 5 | diving equipment, scuba tank, wetsuit, snorkel gear | icon: diving-scuba-tank
Fishing rods | 1 | fishing poles, fishing gear, rod and reel | icon: fish
Tackle box | 1 | fishing tackle | icon: fish
# Camping | Garage | tent
Tent | 4 | camping tent
Tent, rooftop | 22 | roof top tent
Camping gear | 5 | camping equipment, camp supplies
Sleeping bag | 2 | bedroll, sleeping pad
Cot, camping | 3 | army cot, folding cot, camp bed
Chair, camp | 1 | bag chair, camping chair, stadium seat | short: Camp chair
Stove, camp | 2 | camping stove, coleman stove
Cooler | 4 | ice chest, cool box, yeti, picnic cooler
`;
