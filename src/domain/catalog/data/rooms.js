const bedroomContents =
  'Clothes, Shoes, Bedding, Books, Toys, Decor, Pictures, Pillows, Lamp, Electronics, Games';

// Each standard room: `called` spots it in a name that a crew typed, `usual` lists catalogue ids
// and `contents` lists what its cartons hold, both likeliest first.
export default {
  'Living room': {
    called: /\b(living|lounge|sitting|parlou?r|great|front room|lr|liv)\b/,
    usual: `sofa-3-cushion table-end table-coffee chair-arm lamp-table lamp-floor tv-40-to-59-in stand-tv
      rug-large bookcase sofa-loveseat chair-recliner ottoman picture-framed sofa-sectional table-console
      mirror-wall chair-occasional chair-overstuffed cabinet-curio entertainment-center piano-upright`,
    contents:
      'Books, Decor, Pictures, Electronics, Lamp, Lampshade, Pillows, Blankets, Media, Games, Photo albums',
  },
  'Family room': {
    called:
      /\b(family|den|rec|recreation|media|tv|game|games|bonus|theat(er|re)|loft|cave|music|fr)\b/,
    usual: `sofa-sectional sofa-3-cushion chair-recliner table-end table-coffee tv-40-to-59-in stand-tv
      lamp-floor lamp-table bookcase ottoman rug-large entertainment-center sofa-loveseat chair-arm
      tv-60-to-74-in speaker-bookshelf sofa-sleeper picture-framed game-console toy-chest table-pool`,
    contents:
      'Books, Games, Electronics, Media, Toys, Decor, Pictures, Blankets, Pillows, Lamp, Photo albums',
  },
  'Dining room': {
    called: /\b(dining|dinette|dr)\b/,
    usual: `chair-dining table-dining cabinet-china buffet chair-dining-arm table-leaf rug-large hutch
      mirror-wall picture-framed cart-bar bench-dining rack-wine server cabinet-curio cabinet-corner
      lamp-table table-console stand-plant chandelier`,
    contents:
      'China, Glassware, Dishes, Serving pieces, Table linens, Silverware, Decor, Crystal, Pictures, Vases',
  },
  Kitchen: {
    called: /\b(kitchen|kitchenette|pantry|breakfast|kit)\b/,
    usual: `chair-kitchen stool-bar table-kitchen refrigerator microwave trash-can-kitchen range
      cart-microwave rack-bakers island-kitchen stool-step dishwasher cabinet-pantry chair-high
      freezer-chest coffee-maker mixer-stand toaster-oven rack-wine rug-small brooms-and-mops`,
    contents:
      'Dishes, Pots and pans, Glassware, Pantry food, Utensils, Small appliances, Plastics, Bakeware, Mugs, Spices, Cookbooks, Towels',
  },
  'Primary bedroom': {
    called:
      /\b(primary|master|main bed(room)?|owner'?s|parents?'?s?|mbr|mb|pbr)\b/,
    usual: `nightstand dresser-double bed-queen bed-king chest-of-drawers lamp-table mirror-dresser
      tv-40-to-59-in armoire bench-bedroom chair-arm mirror-floor chest-cedar rug-large picture-framed
      dresser-triple vanity hamper lamp-floor mirror-wall bookcase suitcase`,
    contents:
      'Clothes, Shoes, Bedding, Books, Pillows, Linens, Decor, Pictures, Handbags, Lamp, Lampshade',
  },
  Bedroom: {
    called:
      /\b(bed ?(room|rm)s?|bed|bdrm|bdr|br|guest|spare|kids?|boys?|girls?|teen|child|children)\b|\w's? (room|rm)\b/,
    usual: `nightstand dresser-double bed-twin bed-queen bed-full chest-of-drawers desk bookcase lamp-table
      chair-office mirror-wall rug-small bed-bunk toy-chest dresser-single tv-up-to-39-in lamp-floor
      picture-framed shelf-cube hamper chair-arm armoire`,
    contents: bedroomContents,
  },
  Nursery: {
    called: /\b(nursery|baby|infant)\b/,
    usual: `crib table-changing chair-glider dresser-double chair-rocking toy-chest bookcase-small bassinet
      stroller playpen chair-high bed-toddler lamp-table rug-small ottoman car-seat swing-baby diaper-pail
      gate-baby chest-of-drawers`,
    contents:
      'Baby clothes, Toys, Bedding, Books, Diapers, Stuffed animals, Feeding supplies, Decor',
  },
  Playroom: {
    called: /\b(play ?room|play|toy)\b/,
    usual: `toy-chest shelf-cube chair-childs table-childs toy-organizer bookcase-small tote-plastic dollhouse
      play-kitchen easel-childs chair-bean-bag rug-large rocking-horse table-train play-tent futon
      tv-40-to-59-in toy-large ride-on-toy lamp-floor`,
    contents:
      'Toys, Games, Books, Stuffed animals, Puzzles, Art supplies, Building blocks, Costumes',
  },
  Office: {
    called: /\b(office|study|library|computer)\b/,
    usual: `desk chair-office bookcase file-cabinet-2-drawer monitor computer-desktop printer lamp-desk
      file-cabinet-4-drawer shredder lamp-floor credenza desk-l-shaped chair-guest bookcase-small
      stand-printer safe-small mat-chair picture-framed rug-large desk-standing whiteboard`,
    contents:
      'Books, Files, Office supplies, Papers, Electronics, Cables, Pictures, Decor, Professional books',
  },
  Bathroom: {
    called:
      /\b(bath ?(room)?|powder|ensuite|en suite|restroom|washroom|wc|toilet)\b/,
    usual: `hamper wastebasket scale-bathroom cabinet-bathroom shelf-over-toilet mirror-wall rack-towel
      cabinet-linen rug-small drawers-plastic bench-vanity shower-caddy basket picture-framed stool-step
      shelf-wall chair-shower tote-plastic`,
    contents:
      'Towels, Toiletries, Linens, Bath mats, Hair appliances, Cosmetics, Decor',
  },
  Closet: {
    called: /\b(closet|dressing|wardrobe|walk in|wic)\b/,
    usual: `suitcase tote-plastic rack-shoe drawers-plastic hamper rack-garment vacuum-cleaner bag-duffel
      chest-of-drawers mirror-floor ironing-board safe-small shelf-cube suitcase-carry-on garment-bag
      closet-organizer stool-step armoire-jewelry bin-under-bed footlocker`,
    contents:
      'Clothes, Shoes, Coats, Linens, Handbags, Hats, Hangers, Blankets, Towels',
  },
  Hall: {
    called:
      /\b(hall|hallway|entry|entryway|entrance|foyer|landing|mud ?room|stairs|corridor|lobby)\b/,
    usual: `table-console mirror-wall bench-entry rack-coat rug-runner picture-framed lamp-table rack-shoe
      stand-umbrella hall-tree cabinet-accent clock-grandfather chair-occasional stand-plant rug-small
      bookcase plant-artificial vacuum-cleaner table-end vase-floor`,
    contents: 'Coats, Shoes, Linens, Pictures, Decor, Towels, Hats and gloves',
  },
  Laundry: {
    called: /\b(laundry|utility)\b/,
    usual: `washer dryer ironing-board basket-laundry vacuum-cleaner rack-drying hamper brooms-and-mops
      shelving-metal pedestal-laundry cabinet-storage stool-step freezer-chest sorter-laundry bucket
      carpet-cleaner tote-plastic rack-garment trash-can-kitchen table-folding`,
    contents:
      'Laundry supplies, Towels, Linens, Hangers, Iron, Cleaning tools, Pet supplies',
  },
  Garage: {
    called: /\b(garage|carport|gar)\b/,
    usual: `tote-plastic bicycle shelving-metal ladder-step mower-push toolbox workbench garden-tools-bundle
      tool-chest-rolling cooler golf-clubs bicycle-childs ladder-extension vacuum-shop trash-can-outdoor
      chair-folding table-folding cabinet-storage freezer-chest wheelbarrow blower-leaf trimmer-string`,
    contents:
      'Tools, Hardware, Sports gear, Garden supplies, Holiday decorations, Camping gear, Car supplies, Cords, Toys',
  },
  Basement: {
    called: /\b(basement|cellar|bsmt)\b/,
    usual: `tote-plastic shelving-metal sofa-3-cushion table-folding chair-folding treadmill bookcase
      freezer-chest dehumidifier suitcase christmas-tree-artificial bike-exercise bench-weight workbench
      washer dryer tv-40-to-59-in trunk table-ping-pong table-pool cabinet-storage table-end`,
    contents:
      'Holiday decorations, Books, Toys, Clothes, Keepsakes, Tools, Games, Papers, Sports gear',
  },
  Attic: {
    called: /\b(attic|storage|crawl ?space|store ?room)\b/,
    usual: `tote-plastic suitcase christmas-tree-artificial decorations-holiday trunk footlocker
      picture-framed chair-folding table-card fan-floor rug-large crib chair-straight wreath lamp-table
      mirror-wall camping-gear skis bag-duffel shelving-metal`,
    contents:
      'Holiday decorations, Keepsakes, Clothes, Books, Papers, Toys, Photo albums, Linens',
  },
  Patio: {
    called:
      /\b(patio|deck|porch|balcony|terrace|lanai|veranda|sun ?room|outside|outdoors?)\b/,
    usual: `chair-patio table-patio grill-gas umbrella-patio planter-large lounger-patio bench-garden
      table-patio-side sofa-patio fire-pit base-umbrella deck-box chair-adirondack flower-pot chair-lawn
      cushions-patio heater-patio hose-garden smoker swing-porch`,
    contents:
      'Cushions, Grill tools, Flower pots, Outdoor decor, Lights, Outdoor toys',
  },
  Yard: {
    called: /\b((back|front|court)?yard|garden|lawn|pool)\b/,
    usual: `chair-patio planter-large bench-garden grill-gas table-patio hose-garden swing-set trampoline
      table-picnic statue-garden birdbath fire-pit wheelbarrow mower-push playhouse slide-childs
      basketball-hoop doghouse wagon-childs chair-lawn`,
    contents:
      'Garden supplies, Outdoor toys, Flower pots, Outdoor decor, Hoses, Pool supplies',
  },
  Shed: {
    called: /\b(shed|barn|outbuilding)\b/,
    usual: `mower-push garden-tools-bundle wheelbarrow trimmer-string blower-leaf shovel rake hose-garden
      spreader ladder-step mower-riding blower-snow tote-plastic shelving-metal chainsaw trimmer-hedge
      flower-pot pressure-washer bicycle ladder-extension`,
    contents:
      'Garden tools, Garden supplies, Flower pots, Tools, Hoses, Hardware',
  },
  Workshop: {
    called: /\b(work ?shop|shop|woodshop)\b/,
    usual: `workbench toolbox tool-chest-rolling shelving-metal saw-table saw-miter drill-press air-compressor
      vacuum-shop drill-power sawhorse cabinet-storage saw-band ladder-step lumber-bundle tote-plastic
      grinder-bench parts-organizer vise welder`,
    contents: 'Tools, Power tools, Hardware, Clamps, Cords, Parts, Safety gear',
  },
  Gym: {
    called: /\b(gym|exercise|fitness|workout|weight)\b/,
    usual: `treadmill dumbbells bench-weight bike-exercise elliptical weight-plates mat-exercise barbell
      rack-weight rowing-machine rack-squat home-gym kettlebell punching-bag ball-exercise mirror-large
      fan-floor tv-40-to-59-in`,
    contents: 'Exercise gear, Weights, Sports gear, Towels, Shoes',
  },
  'Craft room': {
    called: /\b(craft|sewing|hobby|studio|art)\b/,
    usual: `table-craft sewing-machine tote-plastic shelf-cube drawers-plastic chair-office bookcase cart-craft
      sewing-machine-cabinet easel table-folding cabinet-storage desk lamp-floor ironing-board
      cutting-machine form-dressmakers table-drafting`,
    contents:
      'Craft supplies, Fabric, Yarn, Art supplies, Sewing supplies, Books, Paper',
  },
  Other: {
    called: /^other$/,
    usual: `tote-plastic chair-arm table-end bookcase lamp-table lamp-floor desk chair-straight rug-large
      picture-framed mirror-wall cabinet-accent sofa-3-cushion chest-of-drawers tv-40-to-59-in
      shelving-metal table-folding suitcase fan-floor vacuum-cleaner`,
    contents:
      'Books, Clothes, Decor, Linens, Toys, Papers, Electronics, Pictures, Keepsakes',
  },
};
