// Spanish for the words of vocabulary.js, without accents. Each is read as the
// English word that it is listed under, so the grammar is written once.
// A trailing * stands for the endings o, a, os and as, and an underscore joins
// the words of a phrase.

export const spanishConditions = {
  scratched:
    'rayad* rallad* raspad* rasgunad* aranad* arunad* guayad* rayoneado rayo escrachad* escrachead*',
  scratch:
    'rayon rallon raya rayita rayoncito rayadura ralladura raspon rasponcito raspadura rasguno aranazo aruno arunazo aranon guayazo rayazo',
  scratches:
    'rayones rallones rayas rayitas rayoncitos rayaduras ralladuras raspones raspaduras rasgunos aranazos arunos arunazos guayazos rayazos',
  chipped:
    'despostillad* desportillad* astillad* descascarillad* descantillad* mellad* picad* cascad* despicad* desconchad* desbocad* despostillo',
  chip: 'despostilladura desportilladura desportillo despostillon astilla astilladura mella piquete picadura desconchon',
  chips: 'despostilladuras desportilladuras astillas mellas piquetes picaduras',
  gouged: 'escarbad* tajead* acuchillad*',
  gouge: 'muesca hendidura tajo surco boquete zanja',
  gouges: 'muescas hendiduras tajos surcos',
  rubbed: 'rozad* frotad* tallad* restregad* rospad*',
  scuff: 'roce rozadura rozon tallon talladura',
  scuffs: 'roces rozaduras rozones tallones talladuras',
  dented:
    'abollad* aboyad* golpead* sumid* hundid* chocad* magullad* machucad* achatad*',
  dent: 'abolladura aboyadura abollon bollo golpe golpecito hundimiento sumidura cantazo',
  dents: 'abolladuras aboyaduras abollones bollos golpes golpecitos cantazos',
  marred: 'marcad* maltratad* estropead*',
  mark: 'marca marquita',
  marks: 'marcas marquitas',
  loose:
    'floj* suelt* aflojad* zafad* safad* despegad* desencajad* tambaleante tambalea se_mueve se_tambalea inestable cojea coj* guang*',
  soiled:
    'suci* mugros* mugrient* percudid* cochin* grasos* enlodad* empolvad* polvorient* curtid*',
  dirt: 'mugre suciedad',
  stained: 'manchad*',
  stain: 'mancha manchita manchon marca_de_agua mancha_de_agua marca_de_vaso',
  stains:
    'manchas manchitas manchones marcas_de_agua manchas_de_agua marcas_de_vasos',
  torn: 'rasgad* desgarrad* descosid* descocid* ripiad* rasgo',
  tear: 'rasgadura rasgon desgarre desgarro desgarron desgarradura',
  tears: 'rasgaduras rasgones desgarres desgarros',
  cracked:
    'rajad* agrietad* estrellad* cuartead* fisurad* resquebrajad* trizad* craquead* estillad* reventad* rajo',
  crack: 'grieta rajadura raja fisura cuarteadura estrelladura',
  cracks: 'grietas rajaduras rajas fisuras cuarteaduras',
  broken:
    'rot* quebrad* partid* trozad* tronad* rompid* destrozad* rompio quebro',
  breakage: 'rotura roturas quebradura quebraduras',
  worn: 'gastad* desgastad* luid* raid* deshilachad* acabadisim*',
  wear: 'desgaste',
  faded:
    'descolorid* decolorad* destenid* despintad* deslavad* amarillent* palid* asolead* quemado_por_el_sol quemada_por_el_sol',
  fading: 'decoloracion',
  bent: 'doblad* torcid* chuec* enchuecad* virad* jorobad*',
  rusted: 'oxidad* corroid* herrumbrad* herrumbros* ferruginos*',
  rust: 'oxido oxidacion herrumbre corrosion',
  peeling:
    'pelad* pelando pelandose descarapelad* escarapelad* descarapelando descascarad* descascarando despellejad* levantad* levantando despegando desprendid* pintura_saltada pintura_caida cayendo_la_pintura',
  crushed: 'aplastad* apachurrad* estrujad* aplanad*',
  burned: 'quemad* chamuscad*',
  burn: 'quemadura quemon quemazon',
  burns: 'quemaduras quemones',
  moldy: 'mohos* enmohecid* enlamad*',
  mold: 'moho hongo hongos',
  motheaten:
    'apolillad* polilla polillas comido_por_polillas comida_por_polillas',
  stretched: 'estirad* dado_de_si',
  shortage: 'faltante faltantes incomplet*',
  untested:
    'condicion_mecanica_desconocida estado_mecanico_desconocido funcionamiento_desconocido sin_probar no_probad* no_se_probo',
  contents_unknown:
    'contenido_desconocido contenido_y_condicion_desconocid* contenido_y_estado_desconocid* condicion_desconocida estado_desconocido',
  damaged:
    'danad* averiad* descompuest* pandead* pand* hinchad* inflad* mordid* masticad* atorad* trabad* reparad* parchad* agujerad* agujeread* perforad* ponchad* vencid* mojad* gotea',
  damage: 'dano danos',
  hole: 'hoyo hoyos agujero agujeros hueco huecos hoyito hoyitos',
  missing: 'falta faltan le_falta le_faltan',
};

// Parts come before the words that place them: "pata trasera izquierda".
export const spanishParts = {
  side: 'lado lados costado costados laterales',
  corner: 'esquina esquinas punta puntas esquinita',
  edge: 'borde bordes orilla orillas filo filos canto cantos',
  leg: 'pata patas patita patitas pierna piernas pie pies',
  drawer: 'cajon cajones gaveta gavetas',
  arm: 'brazo brazos descansabrazos descansabrazo reposabrazos posabrazos apoyabrazos apoyabrazo codera coderas',
  door: 'puerta puertas puertita',
  seat: 'asiento asientos sentadera',
  shelf:
    'repisa repisas estante estantes entrepano entrepanos tablilla tablillas',
  veneer: 'chapa chapado enchapado enchape laminado formica',
  hardware: 'herraje herrajes',
  handle: `manija manijas jaladera jaladeras agarradera agarraderas perilla perillas bisagra bisagras
    tirador tiradores asa asas manilla manillas manigueta pomo cerradura tornillo tornillos mango`,
  glass: 'vidrio vidrios cristal cristales',
  mirror: 'espejo',
  cushion: 'cojin cojines almohadon almohadones',
  fabric: 'tela forro tapiz tapizado tapiceria',
  frame: 'marco armazon estructura',
  screen: 'pantalla',
  cord: 'cordon',
  wheel: 'rueda ruedas llanta llantas ruedita rueditas',
  headboard: 'cabecera cabecero',
  footboard: 'piecera piecero',
  mattress: 'colchon',
  keys: 'tecla teclas',
  rail: 'riel rieles larguero largueros barandal',
  trim: 'moldura molduras',
  zipper: 'cierre ziper cremallera',
  seam: 'costura',
};

export const spanishPlaces = {
  top: 'arriba encima superior superiores superficie tapa cubierta tope tablero parte_de_arriba parte_alta parte_superior',
  bottom:
    'abajo debajo inferior inferiores fondo parte_de_abajo parte_baja parte_inferior',
  left: 'izquierd* isquierd* izq mano_izquierda',
  right: 'derech* der mano_derecha',
  front:
    'frente enfrente adelante delante alante delanter* frontal frontales parte_de_enfrente parte_de_adelante parte_delantera parte_frontal',
  rear: 'atras detras traser* posterior posteriores respaldo espaldar respaldar espalda parte_de_atras parte_trasera parte_posterior',
  side: 'lateral',
  center: 'centro medio enmedio central',
  inside: 'adentro dentro intern* parte_de_adentro',
};

export const spanishGrammar = {
  and: 'y e',
  or: 'o u',
  nor: 'ni',
  comma: 'coma',
  period: 'punto',
  but: 'pero',
  also: 'tambien ademas',
  another: 'otr*',
  except: 'excepto menos salvo',
  only: 'solo solamente nomas',
  without: 'sin',
  never: 'nunca',
  no: 'ningun ninguna ninguno',
  nothing: 'nada',
  on: 'en sobre al por',
  of: 'de del',
  near: 'cerca junto',
  with: 'con',
  is: 'esta estan es son estaba viene se le',
  has: 'tiene tienen trae presenta hay',
  the: 'el la los las su sus',
  a: 'un una',
  some: 'unos unas',
  one: 'uno',
  two: 'dos',
  three: 'tres',
  four: 'cuatro',
  five: 'cinco',
  six: 'seis',
  seven: 'siete',
  eight: 'ocho',
  nine: 'nueve',
  ten: 'diez',
  twelve: 'doce',
  thirteen: 'trece',
  fourteen: 'catorce',
  fifteen: 'quince',
  inches: 'pulgada pulgadas centimetro centimetros',
  light: 'leve leves liger* ligeramente levemente poco poquito',
  both: 'amb*',
  all_over: 'por_todos_lados por_todas_partes de_todos_lados',
  very: 'muy bastante',
  several: 'vari* much* algun*',
  small: 'pequen* chic* chiquit*',
  deep: 'profund* hond* fuerte fuertes',
  large: 'grande grandes',
  fine: 'bien buen* perfect* intact* limpi*',
  maybe:
    'quiza quizas tal_vez posible posiblemente puede podria pueda a_lo_mejor',
  check_for: 'revisar checar',
  resistant: 'resistente',
  sorry: 'perdon digo mejor_dicho',
  work: 'funciona sirve prende enciende cierra abre jala',
  normal_wear: 'desgaste_normal uso_normal desgaste_por_uso_normal',
  cracked_ice: 'madera_tallada tallad*_a_mano de_rayas a_rayas',
};

// Also words in English, so read as Spanish only beside other Spanish.
export const alsoEnglish = `rayon pie pies solo son con sin e o u la le se es en al el los dos
  once canto mango formica central superior inferior lateral frontal posterior der coma
  falta marco marca pando panda chic alante tope raja rota roto mella junto trae su sus de del`;
