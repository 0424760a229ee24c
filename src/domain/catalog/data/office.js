export default `
# Office furniture | Office | desk
Desk | 25 | office desk, writing desk, writing table, work desk
Desk, small | 14 | student desk, compact desk, laptop desk
Desk, computer | 22 | computer table, workstation, gaming desk
Desk, with hutch | 40 | desk and hutch | parts: desk, hutch
Desk, executive | 45 | large desk, double pedestal desk, partners desk
Desk, L-shaped | 50 | corner desk, desk with return, U shaped desk | parts: desk, return
Desk, standing | 25 | sit stand desk, adjustable desk, electric desk | parts: top, frame
Desk, roll-top | 38 | rolltop, tambour desk | parts: base, top
Desk, secretary | 30 | secretary, drop front desk, slant front desk, escritoire, writing bureau
Desk, reception | 60 | front desk, reception counter
Hutch, desk | 12 | desk top shelves, overhead storage
Desk return | 14 | desk extension, desk bridge
Desk riser | 4 | standing desk converter, monitor stand, monitor arm, keyboard tray
Armoire, computer | 40 | computer cabinet, office armoire
Credenza | 28 | office credenza, low cabinet
Table, conference | 55 | boardroom table, meeting table | parts: top, bases
Table, training | 15 | seminar table, classroom table, break room table
Table, drafting | 18 | drawing table, drawing board, art table
Stand, printer | 6 | printer cart, printer table, typewriter stand | short: Printer stand
Cart, AV | 10 | projector cart, computer cart, book cart
Cubicle panel | 7 | partition, office divider
Lectern | 10 | podium, book stand, dictionary stand
Showcase, retail | 35 | display counter, store fixture, gondola
Chair, office | 10 | desk chair, task chair, computer chair, swivel office chair, rolling chair | short: Office chair; icon: chair-rolling
Chair, executive | 15 | high back office chair, manager's chair | icon: chair-rolling
Chair, gaming | 14 | racing chair, game rocker | icon: chair-rolling
Chair, guest | 8 | visitor chair, waiting room chair, conference chair | icon: seat
Chair, stacking | 3 | stackable chair, banquet chair | icon: seat
Stool, drafting | 6 | drafting chair, kneeling chair, shop stool | icon: stool
Mat, chair | 2 | floor protector, office mat | short: Chair mat
Lamp, desk | 1 | task lamp, banker's lamp, reading light | short: Desk lamp; icon: desk-lamp
Whiteboard | 3 | dry erase board, flip chart
Chalkboard | 3 | blackboard
Bulletin board | 2 | cork board, pin board, notice board
# Office furniture | Office | file-cabinet
File cabinet, 2 drawer | 10 | file, file cabinet, filing cabinet, small file cabinet, 2 drawer filing cabinet | short: File cabinet
File cabinet, 3 drawer | 14 | 3 drawer filing cabinet
File cabinet, 4 drawer | 20 | tall file cabinet, 4 drawer filing cabinet, 5 drawer file cabinet, vertical file | short: Tall file
File cabinet, lateral | 25 | lateral file, wide filing cabinet
File cabinet, fireproof | 22 | fire file
File, mobile pedestal | 5 | rolling file, file cart, under desk drawers
File, flat | 25 | map cabinet, plan chest, blueprint cabinet
Cabinet, supply | 30 | stationery cabinet, office cupboard
Mail sorter | 5 | pigeonholes, literature rack
Safe, small | 3 | safe, fire safe, lock box, strongbox | short: Safe; icon: safe; serial
Safe, floor | 15 | large safe, vault | icon: safe; serial
Coin collection | 1 | coins | value
Collection, paper | 2 | stamp collection, trading cards, comics | value
# Electronics | Office | desktop-tower-monitor | serial
Computer, desktop | 3 | computer, PC, tower, CPU, personal computer, gaming PC | short: Computer
Computer, all-in-one | 4 | imac | value
Laptop | 1 | notebook computer, macbook, chromebook | value; icon: laptop
Tablet | 1 | ipad, e-reader, drawing tablet | value; icon: tablet
Monitor | 3 | computer monitor, computer screen, display, ultrawide | icon: monitor
Keyboard and mouse | 1 | computer keyboard, computer accessories, docking station
Printer | 3 | inkjet printer, laser printer, all-in-one printer, computer printer | icon: printer
Printer, 3D | 5 | resin printer | icon: printer-3d
Laser cutter | 8 | engraver, glowforge
Plotter | 18 | wide format printer | icon: printer
Copier | 20 | copy machine, photocopier, xerox | icon: printer
Scanner | 2 | flatbed scanner, document scanner | icon: scanner
Fax machine | 2 | facsimile | icon: fax
Shredder | 2 | paper shredder | icon: shredder
Typewriter | 2 | word processor, adding machine | icon: typewriter
Laminator | 1 | binding machine, label maker
Paper cutter | 1 | guillotine, paper trimmer
Router, network | 1 | modem, wifi router, network switch | icon: router-wireless
Server, computer | 4 | NAS, network storage, hard drive | value; icon: server
Rack, server | 25 | network cabinet, equipment rack | icon: server
Battery backup | 1 | UPS, surge protector, power station
Transformer | 1 | voltage converter
Telephone | 1 | phone, answering machine, landline | icon: phone-classic
Cash register | 3 | till, point of sale | icon: cash-register
# Electronics | Living room | television | serial
TV, 40 to 59 in | 8 | TV, television, flat screen TV, medium TV | short: TV
TV, up to 39 in | 4 | small TV, portable TV, bedroom TV, small flat screen, flat screen TV, table model TV | short: Small TV
TV, 60 to 74 in | 14 | large TV, big screen TV, large flat screen, flat screen TV | short: Large TV
TV, 75 to 100 in | 22 | extra large TV, giant TV, flat screen TV | value
TV, tube | 10 | CRT, console television, box TV
TV, rear projection | 40 | projection television, DLP TV
Projector | 2 | video projector, slide projector, movie projector | icon: projector
DVD player | 1 | blu-ray player | icon: disc-player
VCR | 1 | video recorder, VHS player | icon: vhs
Cable box | 1 | DVR, streaming box, satellite receiver, set top box
Game console | 1 | playstation, xbox, nintendo, video game system, PS5, wii | icon: gamepad-variant
VR headset | 1 | virtual reality, oculus | icon: virtual-reality
Racing simulator | 22 | sim rig, racing seat, flight simulator | icon: steering
# Electronics | Living room | speaker | serial
Stereo system | 4 | stereo, hi-fi, sound system, home theater system, surround sound | short: Stereo
Stereo, console | 18 | radiogram, hi-fi console
Receiver, stereo | 2 | AV receiver, stereo component, tuner, stereo amplifier, equalizer
Turntable | 2 | record player, phonograph | icon: record-player
Gramophone | 12 | victrola, antique phonograph
CD player | 1 | tape deck, cassette player, reel to reel | icon: disc-player
Speaker, bookshelf | 2 | speaker, small speaker, stereo speakers, bluetooth speaker, smart speaker | short: Speaker
Speaker, floor | 5 | tower speaker, large speaker
Subwoofer | 3 | sub, bass speaker
Soundbar | 1 | sound bar, TV speaker | icon: soundbar
Radio | 1 | boombox, clock radio, table radio, alarm clock | icon: radio
Radio, floor model | 10 | console radio, antique radio | icon: radio
Radio, ham | 3 | CB radio, transceiver, shortwave | icon: radio
Karaoke machine | 3 | party speaker
Camera | 1 | DSLR, lenses, camera bag | value; icon: camera
Camcorder | 1 | video camera, gopro | value; icon: video
Security system | 1 | security cameras, video doorbell | icon: cctv
Monitor, baby | 1 | baby camera, sound machine | icon: cctv
Drone | 2 | quadcopter | value; icon: quadcopter
# Electronics | Living room | television
Mount, TV | 2 | wall mount, TV bracket
Screen, projector | 4 | movie screen, projection screen | icon: projector-screen
Stand, speaker | 2 | speaker pole
Satellite dish | 6 | starlink | icon: satellite-uplink
Antenna, TV | 4 | aerial | icon: antenna
Records, vinyl | 2 | albums, LPs, record collection | icon: album
Discs and tapes | 2 | CDs, DVDs, video tapes, movies, cassettes | icon: disc
# Music | Living room | piano | serial
Piano, upright | 65 | piano, studio piano, vertical piano | short: Piano; parts: piano, bench
Piano, spinet | 50 | console piano, small piano | parts: piano, bench
Piano, baby grand | 75 | parlor grand | value; parts: body, legs, pedal lyre, lid, bench
Piano, grand | 95 | concert grand | value; parts: body, legs, pedal lyre, lid, bench
Piano, player | 75 | pianola | parts: piano, bench
Piano, digital | 18 | electric piano, clavinova | parts: piano, stand, bench
Keyboard, music | 5 | keyboard, synthesizer, electronic keyboard, MIDI keyboard
Organ | 55 | electric organ, pump organ, hammond, harmonium | parts: console, pedalboard, bench
Harpsichord | 50 | clavichord | value
# Music | Family room | guitar-acoustic | serial
Guitar, acoustic | 4 | guitar, classical guitar, guitar case | short: Guitar
Guitar, electric | 3 | electric guitar in case | icon: guitar-electric
Guitar, bass | 4 | electric bass | icon: guitar-electric
Amplifier, guitar | 4 | amp, amplifier, bass amp, speaker cabinet, combo amp | icon: amplifier
Banjo | 3 | sitar
Mandolin | 2 | lute, dulcimer
Ukulele | 1 | uke
Violin | 1 | fiddle, viola | value; icon: violin
Cello | 9 | violoncello | value; icon: violin
Double bass | 25 | upright bass, string bass | value; icon: violin
Harp | 28 | pedal harp, lever harp | value
Accordion | 3 | concertina, squeezebox
Trumpet | 1 | cornet, bugle, musical instrument | icon: trumpet
Trombone | 3 | brass instrument | icon: trumpet
French horn | 3 | mellophone, baritone horn | icon: trumpet
Tuba | 10 | euphonium, sousaphone | icon: trumpet
Saxophone | 2 | sax, bassoon | icon: saxophone
Clarinet | 1 | woodwind
Bagpipes | 2 | highland pipes
Flute | 1 | piccolo, oboe
Mixer, audio | 3 | mixing board, DJ controller, DJ equipment, recording equipment | icon: tune-vertical
Speaker, PA | 6 | PA system, stage monitor | icon: speaker
# Music | Family room | music
Drum set | 25 | drums, drum kit | parts: bass drum, toms, snare, cymbals, stands
Drum set, electronic | 14 | electric drums | serial
Drum, hand | 4 | conga, bongos, djembe, cajon
Xylophone | 20 | marimba, vibraphone
Bench, piano | 5 | piano stool, organ bench
Stand, music | 1 | microphone stand, guitar stand, keyboard stand
# Hobbies | Craft room | palette
Sewing machine | 2 | portable sewing machine, serger, embroidery machine | serial
Sewing machine, cabinet | 12 | sewing cabinet, sewing table, treadle machine, console sewing machine | short: Sewing cabinet
Quilting frame | 25 | longarm quilting machine
Knitting machine | 5 | knitter
Sewing box | 1 | sewing basket, yarn, fabric bolts
Form, dressmaker's | 6 | mannequin, dress form, tailor's dummy, sewing form | short: Dress form
Loom | 25 | weaving loom
Table, craft | 18 | cutting table, hobby table | short: Craft table
Cart, craft | 4 | scrapbook cart, art supplies, craft supplies
Cutting machine | 1 | cricut, vinyl cutter | serial
Heat press | 3 | t-shirt press | serial
Easel | 4 | artist's easel, painting easel
Pottery wheel | 10 | potter's wheel
Kiln | 16 | ceramic oven | serial
Telescope | 6 | spotting scope | serial; icon: telescope
Binoculars | 1 | field glasses | icon: binoculars
Microscope | 1 | lab equipment | serial; icon: microscope
Tripod | 1 | camera stand, light stand
Lighting kit, photo | 5 | ring light, softbox, backdrop, photo enlarger
Metal detector | 2 | treasure finder
Brewing kit | 6 | homebrew equipment, carboy, keg, wine making kit
# Pets | Family room | paw
Aquarium, small | 4 | fish tank, aquarium, fish bowl, 10 gallon tank, 20 gallon tank | icon: fishbowl
Aquarium, large | 16 | large fish tank, 55 gallon tank, 75 gallon tank | icon: fishbowl
Stand, aquarium | 10 | fish tank stand
Terrarium | 6 | reptile tank, vivarium
Crate, dog | 8 | dog kennel, dog cage, pet crate, pet pen | icon: dog
Carrier, pet | 3 | cat carrier, travel kennel, pet taxi
Bed, pet | 3 | dog bed, cat bed
Cat tree | 12 | cat tower, scratching post, cat condo | icon: cat
Litter box | 3 | cat box, litter robot | icon: cat
Cage, bird | 8 | birdcage, parrot cage, aviary | icon: bird
Cage, small animal | 5 | hamster cage, guinea pig cage, ferret cage
Ramp, pet | 3 | dog stairs, pet steps
Feeder, pet | 1 | dog bowls, pet food bin
`;
