// A valid request for each endpoint of products, stock, customers and containers.
import { each, idOf, NEW_ID, note, page, party, pin, reason } from './sample-values.ts';

export function ofCatalogue(
  { id: placeId, van, batch, product, customer, container, deposit, outletGroup, priceList },
  role,
) {
  const containerId = container.id;
  const goods = {
    ...{ name: 'Neem Soap', sku: 'NEEM-1', hsn: '3401', unit: 'pcs', category: 'Soaps', description: note },
    ...{ price: 40_00, priceIncludesTax: true, gstRate: 18, untaxedKind: 'exempt' },
    ...{ lowStockAt: 5, listedInStore: true, packSize: 12, containerId },
    ...{ company: 'Neem Works', mrp: 5000_00, barcode: '8901719100017' },
  };
  const outlet = {
    ...{ name: 'Balaji Mart', email: 'balaji@example.test', ...party, ...pin },
    ...(role !== 'salesperson' && {
      creditLimit: 5000_00,
      creditDays: 30,
      groupId: outletGroup.id,
      priceListId: priceList.id,
    }),
    ...(['owner', 'accountant'].includes(role) && { openingDues: 250_00 }),
  };
  const lot = { qty: 1, batchId: batch.id, condition: 'saleable' };
  const label = { number: 'B2', mrp: 150_00, expiresOn: '2027-08-31', price: 100_00 };
  const holding = { id: customer.id, containerId, note };
  const upload = (text) => [
    { file: Buffer.from(text), dryRun: false },
    {
      file: Buffer.from(text),
      dryRun: true,
      withRows: true,
      choices: '{"headingRow":1}',
      previewed: 'earlier',
    },
  ];
  return {
    listProducts: [page, { ...page, archived: false, stock: 'low', company: 'Parle' }],
    giveCosts: { lines: [{ productId: product.id, cost: 61_37, through: 1 }] },
    listCompanies: [{}],
    ...each('getProduct getReservedStock', idOf(product)),
    createProduct: { ...goods, openingStock: 10 },
    updateProduct: { ...goods, id: product.id, sku: 'NEEM-2', archived: false },
    receiveGoods: { placeId, lines: [{ productId: product.id, qty: 24, batch: label }], note },
    listPlaces: {},
    createPlace: { name: 'Back godown', kind: 'godown' },
    updatePlace: { id: van.id, name: 'Tempo', archived: false },
    listStock: { ...page, placeId, show: 'all' },
    getProductStock: idOf(product),
    saveCount: [
      { batchId: batch.id, condition: 'saleable', counted: 3, expected: 50 },
      { batch: label, counted: 2 },
    ].map((counted) => ({ placeId: van.id, reason, lines: [{ productId: product.id, ...counted }] })),
    transferStock: {
      fromPlaceId: van.id,
      toPlaceId: placeId,
      note,
      lines: [{ productId: product.id, ...lot }],
    },
    setAsideStock: { id: product.id, placeId: van.id, ...lot, to: 'damaged', reason },
    listBatches: { ...page, expiring: true },
    getBatch: idOf(batch),
    updateBatch: { id: batch.id, ...label },
    countStock: { id: product.id, stock: 500, reason },
    writeOffStock: { id: product.id, placeId: van.id, ...lot, reason },
    listStockEntries: { ...page, kind: 'count' },
    listMovements: { ...page, id: product.id },
    listCustomers: { ...page, guest: false, archived: false, owing: false },
    createCustomer: { ...outlet, id: NEW_ID },
    ...each('getCustomer getHolder getOrderTerms', idOf(customer)),
    updateCustomer: { ...outlet, id: customer.id, archived: false },
    setCustomerPin: { id: customer.id, ...pin },
    ...each('listCustomerPrices listContainerEntries listDeposits', { ...page, id: customer.id }),
    setCustomerPrice: { id: customer.id, productId: product.id, price: 90_00, priceIncludesTax: true },
    removeCustomerPrice: { id: customer.id, productId: product.id },
    listContainers: page,
    createContainer: { name: 'Can', deposit: 200_00 },
    updateContainer: { id: containerId, name: 'Blue crate', deposit: 175_00 },
    listHolders: { ...page, containerId },
    exportHoldings: {},
    ...each('setHolding takeEmpties', { ...holding, count: 2 }),
    printDeposit: { id: customer.id, seq: deposit.seq, paper: 'a5' },
    recordDeposit: { ...holding, direction: 'taken', amount: 300_00, method: 'cash' },
    importProducts: upload(
      'Name,SKU,HSN,Unit,Price,GST %,Opening stock\nRose Soap,ROSE-1,3401,pcs,42.50,18,12',
    ),
    importCustomers: upload('Name,Phone,State,Address,Credit limit\nSri Medicals,9811122233,29,MG Road,5000'),
    importSuppliers: upload('Name,Phone,Credit days,Opening dues\nHill Leaf Tea,9811122244,21,900'),
    ...each(
      'importCustomerBills importSupplierBills',
      upload('Name,Bill number,Bill date,Unpaid amount\nOld Party,A-1,01-04-2020,0'),
    ),
    ...each('getImportTemplate exportList', { kind: 'customers', format: 'xlsx' }),
    exportEverything: { cursor: '' },
  };
}
