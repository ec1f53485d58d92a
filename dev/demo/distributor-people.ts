// The demo distributor's team, its outlets by beat, and its online shoppers.
import type { Point } from '@pedhi/core/rules/tracking';
import type { Purchase } from './store-purchases.ts';

export const TEAM = {
  manager: { email: 'manager@pedhi.test', name: 'Manoj Gowda', role: 'store_manager' },
  accountant: { email: 'accountant@pedhi.test', name: 'Anita Kamath', role: 'accountant' },
  seller: { email: 'sales@pedhi.test', name: 'Suresh Patil', role: 'salesperson' },
  driver: { email: 'delivery@pedhi.test', name: 'Dinesh Yadav', role: 'delivery' },
  secondSeller: { email: 'kavya@pedhi.test', name: 'Kavya Reddy', role: 'salesperson' },
  secondDriver: { email: 'imran@pedhi.test', name: 'Imran Pasha', role: 'delivery' },
} as const;

export interface BeatPlan {
  area: string;
  pincode: string;
  seller: 'seller' | 'secondSeller';
  weekdays: number[];
  start: Point;
  /** One with a PAN is registered for GST. One with no days of credit pays at the door. */
  outlets: [name: string, street: string, creditDays: number, pan?: string][];
}

const EVEN_DAYS = [0, 2, 4, 6];
const ODD_DAYS = [1, 3, 5];

export const BEATS: BeatPlan[] = [
  {
    area: 'Jayanagar',
    pincode: '560011',
    seller: 'seller',
    weekdays: ODD_DAYS,
    start: { lat: 12.9352, lng: 77.5801 },
    outlets: [
      ['Sri Lakshmi Provision Stores', '42, 11th Main', 14, 'AKLPS4821M'],
      ['Ganesh Bakery', '7, 27th Cross', 0],
      ['Namma Daily Supermarket', '118, 9th Main', 24, 'AAJFN7310Q'],
      ['Bismillah General Store', '63, 30th Cross', 7],
      ['Annapoorna Traders', '5, 4th Block Market', 12, 'ABQFA2264H'],
      ['Raghavendra Condiments', '21, 33rd Cross', 0],
      ['Green Basket Mart', '304, 36th Cross', 18, 'AAHCG9157L'],
      ['Mahaveer Kirana', '88, 18th Main', 10],
    ],
  },
  {
    area: 'Basavanagudi',
    pincode: '560004',
    seller: 'seller',
    weekdays: EVEN_DAYS,
    start: { lat: 12.9489, lng: 77.5662 },
    outlets: [
      ['Vasavi Departmental Store', '19, Gandhi Bazaar', 14, 'AAKFV5083C'],
      ['Udupi Krishna Stores', '54, DVG Road', 0],
      ['Shree Balaji Super Bazaar', '2, Bull Temple Road', 26, 'ACDFS6619R'],
      ['Nandi Provisions', '71, NR Colony', 7],
      ['Patel Brothers Kirana', '36, KR Road', 12, 'AGTPP1742E'],
      ['Mysore Tiffin Room', '9, Vani Vilas Road', 0],
      ['Fresh Corner Mini Mart', '140, South End Road', 18, 'AAFCF3906B'],
      ['Jai Maruthi Stores', '27, Tata Silk Farm', 10],
    ],
  },
  {
    area: 'BTM Layout',
    pincode: '560076',
    seller: 'secondSeller',
    weekdays: ODD_DAYS,
    start: { lat: 12.9188, lng: 77.6046 },
    outlets: [
      ['Malabar Family Mart', '12, 16th Main', 20, 'AAQFM8475K'],
      ['Om Sai Provision', '201, 7th Cross', 0],
      ['Lakeview Hostel Mess', '3, Lake Road', 48],
      ['Chamundi Stores', '66, 29th Main', 9],
    ],
  },
  {
    area: 'JP Nagar',
    pincode: '560078',
    seller: 'secondSeller',
    weekdays: EVEN_DAYS,
    start: { lat: 12.9124, lng: 77.5809 },
    outlets: [
      ['Sarakki Wholesale Centre', '8, Sarakki Market', 21, 'ABMFS2938D'],
      ['St. Mary Cold Storage', '45, 15th Cross', 0],
      ['New Royal Bakery', '90, 24th Main', 80],
      ['Hariom Super Store', '17, 6th Phase', 9],
    ],
  },
];

/** They order by phone, and in bulk. */
export const WHOLESALERS = [
  {
    name: 'Murugan Agencies',
    stateCode: '33',
    pan: 'AAPFM6152G',
    address: '14 Bagalur Road',
    town: 'Hosur',
    pincode: '635109',
  },
  {
    name: 'Sri Venkateshwara Consumer Co-operative Society Limited',
    stateCode: '29',
    pan: 'AABAS7740N',
    address: '1 Sahakara Bhavan, Kanakapura Road',
    town: 'Bengaluru',
    pincode: '560062',
  },
];

export const ONLINE_PURCHASES: Purchase[] = [
  {
    shopper: ['Deepa Murthy', '9000030001', '16 Ranga Rao Road', 'Bengaluru', '560004', '29'],
    cart: { 'OIL-SUN': 5, 'STP-ATT': 2 },
    payBy: 'upi',
    daysAgo: 3,
    reaches: 'delivered',
    request: { type: 'return', reason: 'One bottle came with a broken seal.', approved: false },
  },
  {
    shopper: ['Arjun Menon', '9000030002', '52 Gokulam 3rd Stage', 'Mysuru', '570002', '29'],
    cart: { 'COF-FLT': 4, 'SNK-BHU': 3 },
    payBy: 'upi',
    daysAgo: 1,
    reaches: 'shipped',
  },
  {
    shopper: ['Shabana Khan', '9000030003', '8 Mosque Road, Frazer Town', 'Bengaluru', '560005', '29'],
    cart: { 'DET-POW': 2, 'SPC-SAM': 2, 'STP-ATT': 1 },
    payBy: 'cod',
    daysAgo: 0,
    reaches: 'placed',
  },
];
