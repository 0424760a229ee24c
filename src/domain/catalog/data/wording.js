const pairs = text =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split('='));

/** Abbreviations and other spellings. An underscore joins the words of a meaning. */
export const abbreviations = new Map(
  pairs(`
    chr=chair chrs=chair ch=chair tbl=table tbls=table tb=table ctn=carton ctns=carton crtn=carton bx=box bxs=box
    os=overstuffed ks=king qs=queen kg=king qn=queen kng=king twn=twin dbl=double sgl=single sngl=single
    tpl=triple trpl=triple sm=small sml=small little=small md=medium med=medium lg=large lrg=large lge=large
    big=large huge=large xl=extra_large cab=cabinet cabt=cabinet cbnt=cabinet drsr=dresser dwr=drawer
    drw=drawer drwr=drawer drwrs=drawer drws=drawer dwrs=drawer ns=nightstand nite=night matt=mattress
    mtrs=mattress bs=box_spring hb=headboard hdbd=headboard hdbrd=headboard fb=footboard ftbd=footboard
    bkcs=bookcase bkcase=bookcase bk=book bkshlf=bookshelf shlf=shelf mirr=mirror pic=picture pics=picture
    pix=picture ent=entertainment ctr=center cntr=center centre=center occ=occasional sect=sectional
    uph=upholstered din=dining kit=kitchen kitch=kitchen lr=living_room br=bedroom bdrm=bedroom rm=room
    ref=refrigerator refrig=refrigerator frig=fridge frzr=freezer mw=microwave dw=dishwasher
    wd=washer_dryer mach=machine vac=vacuum ac=air_conditioner cond=conditioner elec=electric comp=computer
    television=tv telly=tv bbq=barbecue barbeque=barbecue xmas=christmas equip=equipment eqpt=equipment
    misc=miscellaneous wdrb=wardrobe wrdb=wardrobe wr=wardrobe dp=dish_pack cod=chest_of_drawers flr=floor
    fldg=folding str=straight strt=straight stnd=stand bd=board brd=board ext=extension alum=aluminum
    mtl=metal pl=plastic port=portable adj=adjustable exec=executive conf=conference sec=secretary
    kid=child kids=child children=child childrens=child filing=file jewellery=jewelry theatre=theater
    tempurpedic=mattress sealy=mattress serta=mattress beautyrest=mattress hi=high
    pwr=power hdtv=tv drier=dryer gal=gallon one=1 two=2 three=3 four=4 five=5 six=6 seven=7 eight=8 nine=9 ten=10
  `).map(([short, meaning]) => [short, meaning.split('_')]),
);

/** Words that a query may use for one another, though the word as typed ranks higher. */
export const nearWords = new Map(
  pairs(`
    couch=sofa sofa=couch fridge=refrigerator refrigerator=fridge bike=bicycle bicycle=bike box=carton
    carton=box outdoor=patio patio=outdoor garden=outdoor porch=patio lawn=patio deck=patio outside=outdoor
    cupboard=cabinet carpet=rug light=lamp stove=range baby=child toddler=child youth=child bookshelf=bookcase
    bookcase=bookshelf shelving=shelf shelf=shelving garbage=trash trash=garbage bin=tote barbecue=grill
    workout=exercise gym=exercise rocker=rocking reclining=recliner recliner=reclining tall=large mini=small
    steel=metal wooden=wood wood=wooden single=twin double=full bedside=night
  `),
);

export const fillers = new Set(
  `a an the of and or with w without for in to on from by per each ea my our his her their this that is it its
  there um uh please add some inch inches ft cu cubic cuft cf pcs incl inc including x lb lbs
  pbo cp dbo approx about etc than capacity`.split(/\s+/),
);

/** Words that describe a piece and seldom say what it is. */
export const describers = new Set(
  `old new antique vintage modern used broken heavy nice good spare extra oak pine walnut cherry maple mahogany
  teak birch bamboo wood wooden metal steel iron brass chrome aluminum plastic glass marble stone leather
  fabric cloth velvet suede vinyl upholstered wicker rattan painted black white brown gray grey red blue green
  yellow orange pink purple tan beige cream gold silver dark small medium large tall short long wide narrow low
  round square oval rectangular size sized set pair piece unit type style regular standard room ikea mid
  century smart led lcd oled plasma hd portable electric over under less more up`.split(
    /\s+/,
  ),
);
