import { type Category, seasonSchema } from '@hemline/domain';
import type { WardrobeItem } from '@hemline/engine/stylist';

const SEASONS = {
  all: seasonSchema.options,
  hot: ['summer'],
  warm: ['spring', 'summer'],
  mild: ['spring', 'summer', 'autumn'],
  between: ['spring', 'autumn'],
  cool: ['spring', 'autumn', 'winter'],
  cold: ['autumn', 'winter'],
} as const;

type Row = [
  name: string,
  material: string,
  colours: string,
  keyof typeof SEASONS,
  occasions: string,
];

/** Each piece's id is its name. */
function wardrobe(rows: [Category, Row[]][]): WardrobeItem[] {
  return rows.flatMap(([category, pieces]) =>
    pieces.map(([name, material, colours, seasons, occasions]) => ({
      id: name,
      name,
      category,
      material,
      colours: colours.split(' '),
      seasons: [...SEASONS[seasons]],
      occasions: occasions.split(' '),
    })),
  );
}

const mixed = wardrobe([
  [
    'top',
    [
      ['White tee', 'cotton', '#f5f5f2', 'mild', 'casual home'],
      ['Breton top', 'cotton', '#f2f0ea #1e2a4a', 'all', 'casual'],
      ['Ivory blouse', 'silk', '#f3efe6', 'all', 'work formal party'],
      ['Light blue shirt', 'cotton', '#b5cfe8', 'all', 'work casual'],
      ['Black roll neck', 'merino wool', '#161616', 'cold', 'work casual'],
      ['Chunky oatmeal jumper', 'wool', '#d9cbb0', 'cold', 'casual home'],
      ['Grey hoodie', 'cotton', '#8e8e90', 'cool', 'casual sport home'],
      ['Sequin cami', 'polyester', '#c9a94a', 'all', 'party'],
      ['Coral running top', 'polyester', '#f0766a', 'all', 'sport'],
    ],
  ],
  [
    'bottom',
    [
      ['Blue jeans', 'denim', '#3f5f8a', 'all', 'casual'],
      ['Black trousers', 'wool', '#18181a', 'all', 'work formal'],
      ['Green pleated skirt', 'satin', '#1f5a42', 'mild', 'work party'],
      ['Black leggings', 'elastane', '#111111', 'all', 'sport home'],
      ['Linen shorts', 'linen', '#dccbb0', 'hot', 'casual beach'],
    ],
  ],
  [
    'dress',
    [
      ['Little black dress', 'crepe', '#121212', 'all', 'formal party work'],
      ['Floral wrap dress', 'viscose', '#e8a0b0 #3a7a4e', 'warm', 'casual party formal'],
      ['White sundress', 'linen', '#fafaf7', 'hot', 'casual beach'],
      ['Red slip dress', 'satin', '#b81c28', 'all', 'party'],
    ],
  ],
  [
    'jacket',
    [
      ['Navy blazer', 'wool', '#1c2646', 'all', 'work formal'],
      ['Denim jacket', 'denim', '#6f8fb5', 'mild', 'casual'],
      ['Trench coat', 'cotton', '#c8b08a', 'between', 'work casual'],
      ['Charcoal coat', 'wool', '#3a3a3e', 'cold', 'work formal casual'],
    ],
  ],
  [
    'shoes',
    [
      ['White sneakers', 'leather', '#f6f6f4', 'all', 'casual'],
      ['Running shoes', 'mesh', '#55585c', 'all', 'sport'],
      ['Black pumps', 'leather', '#101010', 'all', 'work formal party'],
      ['Black loafers', 'leather', '#151515', 'all', 'work casual'],
      ['Brown ankle boots', 'leather', '#6a4228', 'cool', 'casual work'],
      ['Tan sandals', 'leather', '#b5804e', 'hot', 'casual beach'],
    ],
  ],
  [
    'accessory',
    [
      ['Tan tote', 'leather', '#a8703f', 'all', 'work casual'],
      ['Black clutch', 'satin', '#101010', 'all', 'party formal'],
      ['Pearl necklace', 'pearl', '#f4f0e6', 'all', 'formal party'],
      ['Burgundy scarf', 'wool', '#6d1f30', 'cold', 'casual work'],
      ['Straw hat', 'straw', '#dcc38c', 'hot', 'beach casual'],
      ['Sunglasses', 'acetate', '#2a1d16', 'warm', 'casual beach'],
    ],
  ],
]);

const menswear = wardrobe([
  [
    'top',
    [
      ['White dress shirt', 'cotton', '#ffffff', 'all', 'work formal'],
      ['Blue Oxford shirt', 'cotton', '#9dbbe0', 'all', 'work casual party'],
      ['Red plaid flannel', 'flannel', '#a3262a #1a1a1a', 'cold', 'casual'],
      ['Navy polo', 'cotton', '#1e2a4a', 'warm', 'casual'],
      ['Black T-shirt', 'cotton', '#141414', 'all', 'casual party home'],
      ['Band tee', 'cotton', '#2a2a2a #e5e5e5', 'mild', 'casual'],
      ['Grey crewneck sweater', 'merino', '#77797c', 'cool', 'work casual'],
      ['Linen shirt', 'linen', '#f1ebdc', 'hot', 'casual beach'],
      ['Training tee', 'polyester', '#2a6fd0', 'all', 'sport'],
    ],
  ],
  [
    'bottom',
    [
      ["Levi's 501", 'denim', '#27385a', 'all', 'casual party'],
      ['Khaki chinos', 'cotton', '#c3b091', 'all', 'work casual'],
      ['Charcoal suit trousers', 'wool', '#36383c', 'all', 'work formal'],
      ['Olive cargo shorts', 'cotton', '#66683c', 'hot', 'casual'],
      ['Swim trunks', 'nylon', '#e8792b', 'hot', 'beach'],
      ['Black joggers', 'cotton', '#161616', 'all', 'sport home'],
    ],
  ],
  [
    'jacket',
    [
      ['Charcoal suit jacket', 'wool', '#36383c', 'all', 'work formal'],
      ['Black leather jacket', 'leather', '#141414', 'between', 'casual party'],
      ['Yellow raincoat', 'nylon', '#efc62f', 'cool', 'casual sport'],
      ['Navy parka', 'down', '#1a2440', 'cold', 'casual'],
    ],
  ],
  [
    'shoes',
    [
      ['Black oxfords', 'leather', '#0f0f0f', 'all', 'work formal'],
      ['Brown Chelsea boots', 'suede', '#6b4630', 'cool', 'casual work party'],
      ['Canvas sneakers', 'canvas', '#f2f2ee', 'mild', 'casual'],
      ['Trail runners', 'mesh', '#4a4d50', 'all', 'sport'],
      ['Flip-flops', 'rubber', '#1e2a4a', 'hot', 'beach'],
    ],
  ],
  [
    'accessory',
    [
      ['Navy tie', 'silk', '#1a2448', 'all', 'work formal'],
      ['Black belt', 'leather', '#111111', 'all', 'work formal casual'],
      ['Grey beanie', 'wool', '#707274', 'cold', 'casual'],
      ['Steel watch', 'steel', '#b8babd', 'all', 'work formal casual'],
    ],
  ],
]);

const bright = wardrobe([
  [
    'top',
    [
      ['White poplin button-down', 'cotton', '#ffffff', 'all', 'work casual'],
      ['Blush satin camisole', 'satin', '#eec4c4', 'mild', 'party'],
      ['Mustard cardigan', 'wool blend', '#cc9f2b', 'cool', 'casual work'],
      ['Charcoal cashmere V-neck', 'cashmere', '#3b3d42', 'cool', 'work casual'],
      ['Ribbed tank', 'cotton', '#f3efe6', 'warm', 'casual beach'],
      ['Varsity sweatshirt', 'fleece', '#1c4632', 'cool', 'casual home'],
      ['Racerback', 'polyester', '#6c3d94', 'all', 'sport'],
      ['Polka dot blouse', 'viscose', '#1e2a4a #ffffff', 'mild', 'work party'],
    ],
  ],
  [
    'bottom',
    [
      ['Mom jeans', 'denim', '#8aa4c0', 'all', 'casual'],
      ['Navy cigarette pants', 'wool', '#1b2440', 'all', 'work formal'],
      ['Leopard midi skirt', 'satin', '#b98a4e #1a1a1a', 'mild', 'casual party'],
      ['Denim cut-offs', 'denim', '#7f9cbd', 'hot', 'casual beach'],
      ['Yoga pants', 'spandex', '#1a1a1a', 'all', 'sport home'],
    ],
  ],
  [
    'dress',
    [
      ['Emerald maxi', 'silk', '#0f6b48', 'all', 'formal party'],
      ['Cobalt shift dress', 'crepe', '#1f4fb8', 'all', 'work formal'],
      ['Yellow gingham dress', 'cotton', '#f0ce3c #ffffff', 'warm', 'casual beach'],
      ['Black jumpsuit', 'crepe', '#111111', 'all', 'party formal'],
    ],
  ],
  [
    'jacket',
    [
      ['Grey check blazer', 'wool', '#85868a', 'cool', 'work'],
      ['Moto jacket', 'leather', '#121212', 'between', 'casual party'],
      ['Camel wrap coat', 'wool', '#c19a6b', 'cold', 'work formal casual'],
      ['Olive waterproof', 'nylon', '#5d6142', 'all', 'casual sport'],
    ],
  ],
  [
    'shoes',
    [
      ['Nude slingbacks', 'leather', '#d9b79c', 'mild', 'work formal party'],
      ['Black ballet flats', 'leather', '#111111', 'all', 'work casual'],
      ['Red cowboy boots', 'leather', '#a31c22', 'cool', 'casual party'],
      ['Black lace-up boots', 'leather', '#141414', 'cool', 'casual'],
      ['Grey Asics', 'mesh', '#9a9ca0', 'all', 'sport casual'],
      ['Gold sandals', 'leather', '#c9a94a', 'hot', 'party beach'],
    ],
  ],
  [
    'accessory',
    [
      ['Black crossbody', 'leather', '#111111', 'all', 'casual work'],
      ['Beaded clutch', 'beads', '#c9a94a', 'all', 'party formal'],
      ['Gold hoops', 'metal', '#d4af37', 'all', 'casual party formal'],
      ['Cream bobble hat', 'wool', '#efe7d4', 'cold', 'casual'],
    ],
  ],
]);

const CASUAL_ONLY = [
  'White tee',
  'Breton top',
  'Grey hoodie',
  'Blue jeans',
  'Denim jacket',
  'White sneakers',
];

/** Made-up wardrobes for trying the stylist. */
export const WARDROBES = {
  mixed,
  menswear,
  bright,
  sparse: mixed.filter(({ name }) => CASUAL_ONLY.includes(name)),
};
