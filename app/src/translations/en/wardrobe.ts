export const wardrobe = {
  title: 'Wardrobe',
  categories: 'Categories',
  all: 'All',
  category: {
    top: 'Tops',
    bottom: 'Bottoms',
    dress: 'Dresses',
    jacket: 'Jackets',
    shoes: 'Shoes',
    accessory: 'Accessories',
  },
  empty: {
    title: 'Add your first garment',
    body: 'Use a shop’s picture, or photograph your own piece laid flat or on a hanger.',
  },
  emptyCategory: {
    title: 'Nothing here yet',
    body: 'Garments that you add are sorted into their category.',
  },
  add: {
    title: 'Add a garment',
    camera: { title: 'Take a photo', body: 'Lay it flat or hang it on a plain background.' },
    gallery: { title: 'Choose from gallery', body: 'Your own photo, or a shop’s picture.' },
    sending: '{{percent}}%',
    analysing: 'Cutting out',
    added: '{{name}} is in your wardrobe',
  },
} as const;
