/** `stock` is what is left today. Loose goods have none to count, and no barcode. */
type Item = [name: string, price: string, cost: string, stock?: string, reorderLevel?: string];

export const SUPPLIERS = [
  { name: 'Oke Arin Wholesale', phone: '0803 555 0201', note: 'Delivers on Tuesdays and Fridays.' },
  { name: 'Daleko Foodstuff Depot', phone: '0805 555 0202', note: 'Ask for Alhaji Sule.' },
  { name: 'Ojuelegba Drinks Depot', phone: '0807 555 0203', note: 'Return empty crates first.' },
] as const;

const [GROCER, FOOD_DEPOT, DRINKS_DEPOT] = SUPPLIERS;

export const SHELVES: { category: string; supplier: (typeof SUPPLIERS)[number]; items: Item[] }[] = [
  {
    category: 'Foodstuff',
    supplier: FOOD_DEPOT,
    items: [
      ['Rice 5 kg', '9500', '8200', '26', '8'],
      ['Rice 25 kg', '42000', '37500', '6', '3'],
      ['Honey beans 2 kg', '4800', '4000', '18', '6'],
      ['Semovita 2 kg', '3600', '3050', '21', '8'],
      ['Spaghetti 500 g', '1100', '900', '64', '20'],
      ['Indomie chicken 70 g', '300', '235', '160', '40'],
      ['Ijebu garri, paint bucket', '3000', '2300'],
      ['Egusi, cup', '900', '650'],
    ],
  },
  {
    category: 'Cooking',
    supplier: FOOD_DEPOT,
    items: [
      ['Vegetable oil 1 L', '3400', '2900', '4', '6'],
      ['Palm oil 1 L', '2200', '1750', '17', '6'],
      ['Tomato paste 70 g', '200', '150', '130', '30'],
      ['Maggi cubes, pack of 100', '1600', '1300', '22', '5'],
      ['Salt 500 g', '350', '260', '38', '10'],
      ['Titus sardines', '1400', '1150', '45', '12'],
      ['Curry powder 25 g', '450', '330', '27', '10'],
    ],
  },
  {
    category: 'Breakfast',
    supplier: GROCER,
    items: [
      ['Peak milk tin 160 g', '850', '700', '9', '24'],
      ['Dano milk powder 350 g', '3800', '3250', '14', '6'],
      ['Milo 400 g', '3900', '3350', '16', '6'],
      ['Cube sugar 500 g', '1500', '1220', '25', '8'],
      ['Lipton tea, 25 bags', '800', '620', '19', '6'],
      ['Golden Morn 300 g', '2100', '1750', '12', '5'],
      ['Agege bread', '1000', '820'],
      ['Egg', '250', '195'],
    ],
  },
  {
    category: 'Drinks',
    supplier: DRINKS_DEPOT,
    items: [
      ['Coca-Cola 50 cl', '500', '390', '72', '24'],
      ['Fanta 50 cl', '500', '390', '48', '24'],
      ['Maltina can', '700', '560', '11', '24'],
      ['Bottled water 75 cl', '250', '160', '96', '24'],
      ['Sachet water, bag of 20', '500', '350', '30', '10'],
      ['Chivita juice 1 L', '1900', '1550', '15', '5'],
    ],
  },
  {
    category: 'Snacks',
    supplier: GROCER,
    items: [
      ['Gala sausage roll', '200', '150', '52', '20'],
      ['Cabin biscuits', '950', '760', '18', '6'],
      ['Plantain chips', '300', '210', '34', '12'],
      ['Chin chin 90 g', '400', '290', '28', '12'],
    ],
  },
  {
    category: 'Household',
    supplier: GROCER,
    items: [
      ['Detergent 800 g', '2300', '1900', '20', '6'],
      ['Bar soap', '600', '460', '41', '12'],
      ['Toothpaste 130 g', '1300', '1040', '17', '6'],
      ['Toilet roll', '400', '290', '58', '24'],
      ['Bleach 475 ml', '1500', '1180', '10', '4'],
      ['Mosquito coil, box', '650', '480', '0', '6'],
      ['Matches, pack of 10', '300', '200', '23', '8'],
    ],
  },
];

/** An EAN-13 from the range kept for use inside a shop, so it is no real product's code. */
export function barcodeOf(position: number): string {
  const body = `20${String(position).padStart(10, '0')}`;
  const sum = [...body].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return body + ((10 - (sum % 10)) % 10);
}
