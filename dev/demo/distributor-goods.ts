// What the demo distributor sells. Every brand is made up, and prices are rupees before tax.
import type { Look } from './store-pictures.ts';

type Good = [
  sku: string,
  name: string,
  hsn: string,
  rupees: number,
  gstRate: number,
  packSize: number | null,
];

/** Those with no pack size are sold loose, by the kg. */
export const GOODS: Record<string, Good[]> = {
  'Biscuits and snacks': [
    ['BIS-GLU', 'Chotu Glucose Biscuits 250 g', '190531', 21.5, 5, 48],
    ['BIS-MAR', 'Chotu Marie Light 300 g', '190531', 33, 5, 36],
    ['BIS-CAS', 'Chotu Cashew Cookies 200 g', '190531', 41, 5, 30],
    ['SNK-BHU', 'Chatkara Aloo Bhujia 400 g', '210690', 88, 5, 20],
    ['SNK-BAN', 'Chatkara Banana Chips 150 g', '200819', 46, 5, 24],
    ['SNK-NOO', 'Jhatpat Masala Noodles 280 g', '190230', 47.5, 5, 24],
  ],
  Staples: [
    ['STP-ATT', 'Suggi Chakki Atta 5 kg', '110100', 232, 5, 6],
    ['STP-RAV', 'Suggi Bansi Rava 1 kg', '110311', 54, 5, 20],
    ['STP-RIC', 'Sona Masoori Rice, loose', '100630', 56, 0, null],
    ['STP-DAL', 'Toor Dal, loose', '071360', 138, 0, null],
    ['STP-SAL', 'Kadal Iodised Salt 1 kg', '250100', 21, 0, 25],
    ['OIL-SUN', 'Hombale Sunflower Oil 1 L', '151219', 142, 5, 12],
    ['OIL-GHE', 'Hombale Pure Ghee 500 ml', '040590', 298, 5, 12],
    ['SPC-SAM', 'Ajji Sambar Masala 200 g', '091091', 68, 5, 40],
  ],
  Drinks: [
    ['TEA-DST', 'Manju Hills Dust Tea 500 g', '090230', 196, 5, 24],
    ['COF-FLT', 'Manju Hills Filter Coffee 200 g', '090121', 128, 5, 30],
    ['DRK-MAN', 'Rasila Mango Drink 600 ml', '220299', 31, 5, 24],
    ['DRK-SOD', 'Goli Lemon Soda 750 ml', '220210', 24, 40, 24],
  ],
  'Personal care': [
    ['SOP-SAN', 'Kesari Sandal Soap 125 g', '340111', 42, 5, 72],
    ['SOP-NEE', 'Kesari Neem Soap 100 g', '340111', 28.5, 5, 72],
    ['HAI-OIL', 'Keshvel Coconut Hair Oil 300 ml', '330590', 112, 5, 24],
    ['HAI-SHA', 'Keshvel Shikakai Shampoo 180 ml', '330510', 98, 5, 24],
    ['DEN-PAS', 'Lavang Clove Toothpaste 150 g', '330610', 74, 5, 36],
  ],
  'Home care': [
    ['DET-POW', 'Jhilmil Detergent Powder 1 kg', '340250', 86, 18, 24],
    ['DET-DSH', 'Jhilmil Dishwash Gel 500 ml', '340250', 79, 18, 24],
    ['CLN-FLR', 'Jhilmil Floor Cleaner 1 L', '340250', 124, 18, 12],
    ['AGR-JAS', 'Sanje Jasmine Agarbatti 120 g', '330741', 44, 5, 48],
    ['MOS-COI', 'Nidra Mosquito Coils, 10 pack', '380891', 29, 18, 60],
  ],
};

/** What a count finds this morning, by SKU. */
export const RUNNING_OUT = { 'OIL-GHE': 7, 'TEA-DST': 18, 'SNK-NOO': 30, 'DRK-SOD': 0 };

/** How those that are also sold online are drawn, by SKU. */
export const ONLINE: Record<string, Omit<Look, 'brand'>> = {
  'STP-ATT': {
    shape: 'pouch',
    colour: '#c9852b',
    accent: '#6b3d0c',
    backdrop: '#f6e6c6',
    label: ['Chakki', 'Atta'],
  },
  'OIL-SUN': {
    shape: 'bottle',
    colour: '#f0bd24',
    accent: '#1f5c37',
    backdrop: '#dcebd2',
    label: ['Sunflower', 'Oil'],
  },
  'COF-FLT': {
    shape: 'tin',
    colour: '#4a2a1c',
    accent: '#4a2a1c',
    backdrop: '#ecd9c6',
    label: ['Filter', 'Coffee'],
  },
  'SPC-SAM': {
    shape: 'jar',
    colour: '#bf4a16',
    accent: '#6d1d12',
    backdrop: '#fbe3c4',
    label: ['Sambar', 'Masala'],
  },
  'SNK-BHU': {
    shape: 'pouch',
    colour: '#b3262c',
    accent: '#8c1a20',
    backdrop: '#fbe7b4',
    label: ['Aloo', 'Bhujia'],
  },
  'DET-POW': {
    shape: 'pouch',
    colour: '#2459b3',
    accent: '#1a3f82',
    backdrop: '#d9e8f7',
    label: ['Detergent', 'Powder'],
  },
};
