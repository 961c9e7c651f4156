import type { CustomerInput } from '../../src/domain/types';

/**
 * 'buyer' and 'supplier' trade until today. 'settled' has paid every invoice,
 * and 'stale' stopped trading months ago with an invoice unpaid.
 */
export type TradingPattern = 'buyer' | 'supplier' | 'settled' | 'stale';

export interface DemoCustomer extends CustomerInput {
  pattern: TradingPattern;
  /** The mean number of days between invoices. */
  intervalDayCount: number;
  typicalInvoiceMinor: number;
}

type CustomerRow = [
  name: string,
  pattern: TradingPattern,
  intervalDayCount: number,
  typicalInvoiceAmount: number,
  details?: Omit<CustomerInput, 'name'>,
];

// prettier-ignore
const CUSTOMER_ROWS: CustomerRow[] = [
  ['Harbor Café', 'buyer', 9, 2900, { phone: '+49 30 23125 142', email: 'orders@harborcafe.example', taxNumber: 'DE000140142', note: 'Deliveries at the side door before 9:00.' }],
  ['Çelik Market', 'buyer', 12, 2400, { phone: '+49 30 23125 177', email: 'info@celikmarket.example' }],
  ['Épicerie Noël', 'buyer', 30, 1500, { phone: '+33 1 99 00 41 20', email: 'bonjour@epicerienoel.example' }],
  ['Luna Bistro', 'settled', 21, 800, { phone: '+49 30 23125 208' }],
  ['Nordmühle GmbH', 'supplier', 14, 3600, { email: 'rechnung@nordmuehle.example', taxNumber: 'DE000630063', note: 'Payment within 30 days.' }],
  ['Orsa Deli', 'stale', 28, 760, { phone: '+49 30 23125 311', note: 'Promised to pay after the renovation.' }],
  ['Alder & Rye Bakery', 'buyer', 10, 1700, { phone: '+49 30 23125 415' }],
  ['Bäckerei Sonnenkorn', 'buyer', 14, 1250, { email: 'laden@sonnenkorn.example' }],
  ['Bluebell Catering', 'buyer', 24, 2100, { email: 'kitchen@bluebell.example' }],
  ['Bodega San Telmo', 'stale', 35, 1900],
  ['Brasserie du Quai', 'buyer', 20, 1100],
  ['Canal Street Grocers', 'settled', 30, 640],
  ['Cascina Verde Oils', 'supplier', 32, 2300, { email: 'ordini@cascinaverde.example' }],
  ['Copper Kettle Tea Room', 'buyer', 34, 320],
  ['Dune Hotel & Conference Centre', 'buyer', 16, 3800, { phone: '+49 30 23125 560', email: 'purchasing@dunehotel.example', taxNumber: 'DE000560056' }],
  ['Eastgate Canteen', 'buyer', 18, 900],
  ['Fjord Fish Bar', 'settled', 40, 450],
  ['Fırın Gülşah', 'buyer', 15, 980, { phone: '+49 30 23125 623' }],
  ['Gelateria Aurora', 'stale', 30, 540],
  ['Greenleaf Packaging', 'supplier', 45, 700],
  ['Hillside Dairy', 'supplier', 16, 1300, { phone: '+49 30 23125 704' }],
  ['İnci Pastanesi', 'buyer', 22, 860],
  ['Juniper Kitchen', 'buyer', 26, 610],
  ['Kiosk am Park', 'settled', 45, 180],
  ['La Piazzetta', 'buyer', 17, 1350, { phone: '+49 30 23125 819' }],
  ['Maple Corner Shop', 'buyer', 38, 290],
  ['Meridian Coffee Roasters', 'supplier', 28, 1800, { email: 'trade@meridian.example' }],
  ['Olive Tree Taverna', 'buyer', 23, 1020],
  ['Panadería La Espiga', 'buyer', 19, 740],
  ['Quayside Food Hall', 'stale', 25, 2600, { email: 'accounts@quayside.example' }],
  ['Riverside School Kitchen', 'settled', 30, 1450],
  ['Saffron House', 'buyer', 27, 880],
  ['Tulip Pancake House', 'buyer', 31, 470],
  ['Westport Sugar Co.', 'supplier', 40, 2000],
  ['Пекарня «Колосок»', 'buyer', 21, 930, { phone: '+49 30 23125 902' }],
  ['Гастроном Берёзка', 'settled', 33, 560],
  ['مخبز الياسمين', 'buyer', 18, 1150, { phone: '+49 30 23125 948' }],
  ['مطعم الواحة', 'stale', 29, 820],
  ['さくら食堂', 'buyer', 25, 690],
  ['青葉製茶', 'supplier', 50, 950],
];

export const DEMO_CUSTOMERS: readonly DemoCustomer[] = CUSTOMER_ROWS.map(
  ([name, pattern, intervalDayCount, typicalInvoiceAmount, details]) => ({
    name,
    ...details,
    pattern,
    intervalDayCount,
    typicalInvoiceMinor: typicalInvoiceAmount * 100,
  }),
);
