export const rooms = `
Living room | Sala
Family room | Sala familiar
Dining room | Comedor
Kitchen | Cocina
Primary bedroom | Recámara principal
Bedroom | Recámara
Nursery | Cuarto del bebé
Playroom | Cuarto de juegos
Office | Oficina
Bathroom | Baño
Closet | Clóset
Hall | Pasillo
Laundry | Lavandería
Garage | Garaje
Basement | Sótano
Attic | Ático
Patio | Patio
Yard | Jardín
Shed | Cobertizo
Workshop | Taller
Gym | Gimnasio
Craft room | Cuarto de manualidades
Other | Otro
Guest room | Cuarto de visitas
Kids’ room | Cuarto de los niños
Storage | Bodega
`;

export const contents = `
Books | Libros
Decor | Adornos
Pictures | Cuadros
Electronics | Electrónicos
Lamp | Lámpara
Lampshade | Pantalla de lámpara
Pillows | Almohadas
Blankets | Cobijas
Media | Discos y películas
Games | Juegos
Photo albums | Álbumes de fotos
Toys | Juguetes
China | Vajilla fina
Glassware | Vasos y copas
Dishes | Platos
Serving pieces | Platones
Table linens | Manteles
Silverware | Cubiertos
Crystal | Cristalería
Vases | Floreros
Pots and pans | Ollas y sartenes
Pantry food | Despensa
Utensils | Utensilios
Small appliances | Aparatos chicos
Plastics | Plásticos
Bakeware | Moldes de hornear
Mugs | Tazas
Spices | Especias
Cookbooks | Libros de cocina
Towels | Toallas
Clothes | Ropa
Shoes | Zapatos
Bedding | Ropa de cama
Linens | Blancos
Handbags | Bolsas de mano
Baby clothes | Ropa de bebé
Diapers | Pañales
Stuffed animals | Peluches
Feeding supplies | Biberones y platitos
Puzzles | Rompecabezas
Art supplies | Material de arte
Building blocks | Bloques de armar
Costumes | Disfraces
Files | Archivos
Office supplies | Artículos de oficina
Papers | Papeles
Cables | Cables
Professional books | Libros profesionales
Toiletries | Artículos de aseo
Bath mats | Tapetes de baño
Hair appliances | Aparatos para el cabello
Cosmetics | Cosméticos
Coats | Abrigos
Hats | Sombreros
Hangers | Ganchos
Hats and gloves | Gorros y guantes
Laundry supplies | Artículos de lavandería
Iron | Plancha
Cleaning tools | Útiles de limpieza
Pet supplies | Artículos de mascota
Tools | Herramientas
Hardware | Tornillería
Sports gear | Equipo deportivo
Garden supplies | Artículos de jardín
Holiday decorations | Adornos de temporada
Camping gear | Equipo de acampar
Car supplies | Artículos de carro
Cords | Extensiones
Keepsakes | Recuerdos
Cushions | Cojines
Grill tools | Utensilios de asador
Flower pots | Macetas
Outdoor decor | Adornos de exterior
Lights | Luces
Outdoor toys | Juguetes de exterior
Hoses | Mangueras
Pool supplies | Artículos de piscina
Garden tools | Herramientas de jardín
Power tools | Herramientas eléctricas
Clamps | Prensas
Parts | Piezas
Safety gear | Equipo de seguridad
Exercise gear | Equipo de ejercicio
Weights | Pesas
Craft supplies | Material de manualidades
Fabric | Tela
Yarn | Estambre
Sewing supplies | Artículos de costura
Paper | Papel
`;
