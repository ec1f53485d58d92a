// What the demo store sells. Prices are rupees with tax.
import type { Unit } from '@pedhi/core/rules/quantity';
import type { Look } from './store-pictures.ts';

type Terms = [sku: string, hsn: string, rupees: number, gstRate: number, stock: number, unit?: Unit];
type Drawing = [
  shape: Look['shape'],
  colour: string,
  accent: string,
  backdrop: string,
  ...label: Look['label'],
];

export const STORE_GOODS: Record<
  string,
  { name: string; terms: Terms; drawing: Drawing; description: string }[]
> = {
  'Coffee and tea': [
    {
      name: 'Chikmagalur Filter Coffee, 500 g',
      terms: ['COF-FLT-500', '0901', 420, 5, 140],
      drawing: ['pouch', '#5b3220', '#5b3220', '#efd9bd', 'Filter', 'Coffee'],
      description:
        'Shade-grown arabica and robusta with 20% chicory, roasted every Monday and ground for the South Indian filter.',
    },
    {
      name: 'Baba Budan Peaberry Beans, 250 g',
      terms: ['COF-PEA-250', '0901', 465, 5, 60],
      drawing: ['pouch', '#1f5647', '#1f5647', '#d7e6d3', 'Peaberry', 'Beans'],
      description:
        'Whole beans from a single estate at 1,400 metres. A medium roast with notes of cocoa and orange peel.',
    },
    {
      name: 'Masala Chai, 200 g tin',
      terms: ['TEA-MAS-200', '0902', 295, 5, 85],
      drawing: ['tin', '#a5321f', '#8a2817', '#f6d9c8', 'Masala', 'Chai'],
      description: 'Strong leaf tea with our own cardamom, ginger, clove and pepper. Makes about 80 cups.',
    },
    {
      name: 'Nilgiri Green Tea, 100 g tin',
      terms: ['TEA-GRN-100', '0902', 340, 5, 48],
      drawing: ['tin', '#3f7052', '#2c5740', '#e4ecd2', 'Green', 'Tea'],
      description:
        'Whole leaves picked in the winter frost. Steep for two minutes in water just off the boil.',
    },
  ],
  Spices: [
    {
      name: 'Black Pepper, whole',
      terms: ['SPC-PEP', '0904', 980, 5, 42.5, 'kg'],
      drawing: ['bowl', '#3a2d28', '#b5703c', '#f0e4cf', 'Black', 'Pepper'],
      description: 'Bold, sun-dried berries from vines that climb our silver oaks. Sold loose, by weight.',
    },
    {
      name: 'Green Cardamom, 100 g',
      terms: ['SPC-CAR-100', '0908', 385, 5, 4],
      drawing: ['bowl', '#8fae55', '#27506e', '#dce9ee', 'Green', 'Cardamom'],
      description: 'Plump 8 mm pods from Sakleshpur, packed within a week of drying.',
    },
    {
      name: 'Byadgi Chilli Powder, 250 g',
      terms: ['SPC-CHI-250', '0904', 165, 5, 120],
      drawing: ['pouch', '#c0281c', '#9c1f15', '#fbe0cf', 'Byadgi', 'Chilli'],
      description: 'Deep red and gentle in heat. Stems are removed before grinding, and nothing is added.',
    },
    {
      name: 'Turmeric Powder, 250 g',
      terms: ['SPC-TUR-250', '0910', 120, 5, 150],
      drawing: ['pouch', '#e9a511', '#7d4d05', '#dbe7e4', 'Turmeric', 'Powder'],
      description: "Stone-ground in small lots from this season's roots.",
    },
  ],
  'Pickles and honey': [
    {
      name: 'Appemidi Mango Pickle, 400 g',
      terms: ['PCK-MAN-400', '2001', 275, 5, 64],
      drawing: ['jar', '#b8420f', '#2f5a34', '#f8e7b9', 'Mango', 'Pickle'],
      description:
        'Tender wild mangoes cured in salt for a month, then packed with mustard and chilli. No oil and no vinegar.',
    },
    {
      name: 'Lime Pickle, 400 g',
      terms: ['PCK-LIM-400', '2001', 190, 5, 0],
      drawing: ['jar', '#c29a1b', '#7a2a18', '#e3edcf', 'Lime', 'Pickle'],
      description: 'Sun-cured limes with ginger and green chilli. The next batch is on the terrace now.',
    },
    {
      name: 'Forest Honey, 500 g',
      terms: ['HNY-FOR-500', '0409', 450, 5, 38],
      drawing: ['jar', '#d9820b', '#45291a', '#fbe6d4', 'Forest', 'Honey'],
      description: 'Raw and unblended, gathered in the Western Ghats. It may set in cold weather.',
    },
  ],
  'Oils and ghee': [
    {
      name: 'Cold-pressed Coconut Oil, 1 L',
      terms: ['OIL-COC-1L', '1513', 480, 5, 72],
      drawing: ['bottle', '#efe2b0', '#17605c', '#c9e4e0', 'Coconut', 'Oil'],
      description: 'Pressed from sun-dried copra in a wooden mill, then left to settle.',
    },
    {
      name: 'Groundnut Oil, 1 L',
      terms: ['OIL-GRD-1L', '1508', 360, 5, 90],
      drawing: ['bottle', '#e0a422', '#7a3b14', '#f3ddd6', 'Groundnut', 'Oil'],
      description: 'Wood-pressed and unrefined, for everyday cooking and frying.',
    },
    {
      name: 'Desi Cow Ghee, 500 ml',
      terms: ['GHE-COW-500', '0405', 690, 5, 55],
      drawing: ['jar', '#f2c744', '#1f3f73', '#dbe4f3', 'Cow', 'Ghee'],
      description: 'Churned from cultured curd and simmered slowly until it turns grainy.',
    },
  ],
  'Kitchen and care': [
    {
      name: 'Brass Coffee Filter and Davara Set',
      terms: ['KIT-FLT-SET', '7418', 1450, 5, 18],
      drawing: ['filter', '#d2a03c', '#7d4d05', '#cfdfe0', 'Brass', 'Filter'],
      description:
        'A heavy brass filter for four cups, with a tumbler and davara. Tin-lined inside; wash by hand.',
    },
    {
      name: 'Sandalwood Bath Powder, 150 g',
      terms: ['CAR-SAN-150', '3304', 260, 18, 44],
      drawing: ['tin', '#5d3a73', '#4a2b5e', '#eadff0', 'Sandal', 'Ubtan'],
      description:
        'Green gram, sandalwood and wild turmeric. Mix with water or milk and use in place of soap.',
    },
  ],
};
