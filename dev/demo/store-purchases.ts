// What the demo store's shoppers bought, oldest first, and how far each order has got.
import type { RequestType } from '@pedhi/core/rules/returns';
import type { WayToPay } from '@pedhi/core/rules/store';
import { gstinOf } from './stage.ts';

export interface Purchase {
  shopper: [name: string, phone: string, address: string, city: string, pinCode: string, stateCode: string];
  /** Quantities by SKU. */
  cart: Record<string, number>;
  coupon?: string;
  business?: { gstin: string; businessName: string };
  payBy: WayToPay;
  daysAgo: number;
  reaches: 'placed' | 'paid' | 'packed' | 'shipped' | 'delivered';
  /** For one unit of the first line. `forSku` is the size that is wanted instead. */
  request?: { type: RequestType; reason: string; approved: boolean; forSku?: string };
}

export const PURCHASES: Purchase[] = [
  {
    shopper: ['Vikram Rao', '9000020010', '44 Temple Road, Jayalakshmipuram', 'Mysuru', '570012', '29'],
    cart: { 'KUR-RUST-L': 1 },
    coupon: 'HARVEST150',
    payBy: 'upi',
    daysAgo: 8,
    reaches: 'delivered',
    request: { type: 'exchange', reason: 'Tight at the shoulders.', approved: true, forSku: 'KUR-RUST-XL' },
  },
  {
    shopper: ['Ananya Iyer', '9000020001', '18 Luz Avenue, Mylapore', 'Chennai', '600004', '33'],
    cart: { 'COF-FLT-500': 2, 'KIT-FLT-SET': 1 },
    business: { gstin: gstinOf('33', 'AAJFL4821M'), businessName: 'Luz Design Studio' },
    payBy: 'upi',
    daysAgo: 7,
    reaches: 'delivered',
  },
  {
    shopper: ['Rohan Deshpande', '9000020002', 'B-402 Sahyadri Heights, Kothrud', 'Pune', '411038', '27'],
    cart: { 'TEA-GRN-100': 2, 'HNY-FOR-500': 1 },
    payBy: 'upi',
    daysAgo: 6,
    reaches: 'delivered',
    request: { type: 'return', reason: 'Ordered two tins by mistake. One is still sealed.', approved: true },
  },
  {
    shopper: ['Farah Siddiqui', '9000020003', '7 Road No. 12, Banjara Hills', 'Hyderabad', '500034', '36'],
    cart: { 'PCK-MAN-400': 2, 'SPC-CHI-250': 1 },
    payBy: 'cod',
    daysAgo: 5,
    reaches: 'delivered',
    request: { type: 'exchange', reason: 'One lid was dented on the way.', approved: true },
  },
  {
    shopper: ['Joseph Mathew', '9000020004', 'Palm Grove, Panampilly Nagar', 'Kochi', '682036', '32'],
    cart: { 'OIL-GRD-1L': 1, 'GHE-COW-500': 1, 'SPC-PEP': 0.25 },
    payBy: 'cod',
    daysAgo: 4,
    reaches: 'delivered',
    request: { type: 'return', reason: 'The bottle had leaked into the box.', approved: false },
  },
  {
    shopper: ['Harleen Kaur', '9000020005', 'C-51 Rajouri Garden', 'New Delhi', '110027', '07'],
    cart: { 'TEA-MAS-200': 3, 'SPC-CAR-100': 1 },
    payBy: 'upi',
    daysAgo: 2,
    reaches: 'shipped',
  },
  {
    shopper: ['Sandeep Hegde', '9000020006', '221 5th Main, Malleshwaram', 'Bengaluru', '560003', '29'],
    cart: { 'OIL-COC-1L': 2, 'PCK-MAN-400': 1 },
    payBy: 'cod',
    daysAgo: 1,
    reaches: 'packed',
  },
  {
    shopper: ['Moumita Sen', '9000020007', '33A Lake Terrace', 'Kolkata', '700029', '19'],
    cart: { 'COF-PEA-250': 2, 'CAR-SAN-150': 1 },
    payBy: 'upi',
    daysAgo: 0.2,
    reaches: 'paid',
  },
  {
    shopper: ['Kiran Shetty', '9000020008', '9 Kadri Temple Road', 'Mangaluru', '575002', '29'],
    cart: { 'COF-FLT-500': 1, 'SPC-TUR-250': 2 },
    payBy: 'cod',
    daysAgo: 0.1,
    reaches: 'placed',
  },
  {
    shopper: ['Nisha Patel', '9000020009', '12 Shantivan Society, Navrangpura', 'Ahmedabad', '380009', '24'],
    cart: { 'GHE-COW-500': 2 },
    payBy: 'upi',
    daysAgo: 0.02,
    reaches: 'placed',
  },
];
