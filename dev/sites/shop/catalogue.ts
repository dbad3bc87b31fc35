import type { GarmentName } from '../../samples/garments';

export interface SampleProduct {
  slug: string;
  title: string;
  brand: string;
  price: string;
  garment: GarmentName;
  colour: string;
  chartTitle: string;
  /** Rows of cells, as the shop prints them. */
  chart: string[][];
}

const rows = (...lines: string[]) => lines.map(line => line.split('|'));

/** Each prints its size chart in another way. */
export const PRODUCTS: SampleProduct[] = [
  {
    slug: 'harbour-tee',
    title: 'Harbour organic cotton T-shirt',
    brand: 'Fennel & Flax',
    price: '£28.00',
    garment: 'tee',
    colour: '#b5532f',
    chartTitle: 'Garment measurements (cm)',
    chart: rows(
      'Size|Chest|Waist|Length',
      'XS|85|80|62',
      'S|91|86|64',
      'M|97|92|66',
      'L|103|98|68',
      'XL|109|104|70',
    ),
  },
  {
    slug: 'quay-shirt',
    title: 'Quay linen shirt',
    brand: 'Fennel & Flax',
    price: '£64.00',
    garment: 'shirt',
    colour: '#7f9fbd',
    chartTitle: 'Measured flat, in inches',
    chart: rows('|XS|S|M|L|XL', 'Pit to pit|17|18¼|19½|20¾|22', 'Length|26|26¾|27½|28¼|29'),
  },
  {
    slug: 'robe-colette',
    title: 'Robe midi Colette',
    brand: 'Maison Ourlet',
    price: '89,00 €',
    garment: 'dress',
    colour: '#2f6150',
    chartTitle: 'Guide des tailles',
    chart: rows(
      'Taille|Tour de poitrine|Tour de taille|Tour de hanches',
      '36|82–86|64–68|90–94',
      '38|86–90|68–72|94–98',
      '40|90–94,5|72–76,5|98–102',
      '42|94,5–99|76,5–81|102–106',
    ),
  },
  {
    slug: 'dockside-jeans',
    title: 'Dockside straight jeans',
    brand: 'Northloom',
    price: '£79.00',
    garment: 'jeans',
    colour: '#39527a',
    chartTitle: 'Size guide',
    chart: rows('Size|Waist|Hips', '28|72|96', '30|77|101', '32|82|106', '34|87|111'),
  },
  {
    slug: 'fell-hoodie',
    title: 'Fell loopback hoodie',
    brand: 'Northloom',
    price: '£58.00',
    garment: 'hoodie',
    colour: '#c9a441',
    chartTitle: 'One relaxed size',
    chart: [],
  },
];
