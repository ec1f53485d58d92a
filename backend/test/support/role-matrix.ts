// Who may call each endpoint, and with which apps. It is written from the table of roles that Pedhi promises,
// and must never be worked out from core/src/rules/roles.ts or from the endpoints' own declarations.
const [MANAGER, ACCOUNTANT, SELLER, DRIVER] = ['store_manager', 'accountant', 'salesperson', 'delivery'];
const EVERYONE = [MANAGER, ACCOUNTANT, SELLER, DRIVER];

const NO_APP = null;
const DISTRIBUTION = ['distribution'];
const STORE = ['ecommerce'];
const GOODS = [...DISTRIBUTION, ...STORE];
const ANY_APP = [...GOODS, 'gst_invoicing'];

const PUBLIC = 'getHealth getOpenApi requestCode signIn beginPasskeySignIn signInWithPasskey takeCardNotice';
const OWN_ACCOUNT = `getProgress signOut getAccount updateAccount requestPhoneCode verifyPhone removePhone listDevices
  requestEmailCode changeEmail signOutEverywhere
  signOutDevice deleteAccount beginPasskey addPasskey listPasskeys removePasskey listMemberships createBusiness`;

/** The roles besides the Owner, the apps of which one is needed, and the endpoints. */
const IN_A_BUSINESS = [
  [EVERYONE, NO_APP, 'getBusiness getHome'],

  // Before the sample that changes the business's GSTIN, which the file must bear.
  [[ACCOUNTANT], ANY_APP, 'importGstr2b'],

  // Tables as workbooks, each for whoever may read its list
  [[MANAGER, ACCOUNTANT, SELLER], GOODS, 'exportOrdersTable exportProductsTable'],
  [[MANAGER, ACCOUNTANT, SELLER], ANY_APP, 'exportCustomersTable'],
  [[MANAGER, DRIVER], GOODS, 'exportDeliveriesTable'],
  [[MANAGER], STORE, 'exportShipmentsTable'],
  [[MANAGER, ACCOUNTANT], ANY_APP, 'exportSuppliersTable'],
  [[ACCOUNTANT, SELLER], ANY_APP, 'exportPaymentsTable'],
  [[ACCOUNTANT], GOODS, 'exportPurchaseBillsTable'],
  [[ACCOUNTANT], ANY_APP, 'exportInvoicesTable exportCreditNotesTable exportLedgerTable'],
  [[ACCOUNTANT], ANY_APP, 'exportSupplierPaymentsTable exportExpensesTable'],

  // E-invoices, e-way bills and Tally
  [[ACCOUNTANT], ANY_APP, 'listNeedingIrn getEInvoiceFile uploadEInvoiceResult getPortalStanding'],
  [[ACCOUNTANT], ANY_APP, 'listNeedingEWayBill makeEWayBillFile recordEWayBill'],
  [[ACCOUNTANT], ANY_APP, 'getTallyMasters getTallyVouchers listTallyLedgers nameTallyLedger'],

  // Team, installing apps, business settings
  [[], NO_APP, 'listMembers getMember inviteMember changeRole removeMember installApp uninstallApp'],
  [[], NO_APP, 'updateBusiness updateInvoiceSettings listAuditEntries exportList exportEverything'],
  [[], NO_APP, 'closeBusiness'],
  [[], ANY_APP, 'saveMerchantKey removeMerchantKey'],
  [[MANAGER], NO_APP, 'listStaff'],

  // Products and stock
  [
    [MANAGER, ACCOUNTANT, SELLER],
    GOODS,
    'listProducts listCompanies getProduct getReservedStock listMovements syncProducts',
  ],
  [[MANAGER], GOODS, 'createProduct updateProduct receiveGoods countStock writeOffStock importProducts'],
  [[MANAGER, ACCOUNTANT], GOODS, 'listStockEntries'],
  [[MANAGER, ACCOUNTANT, SELLER], GOODS, 'listPlaces listStock getProductStock listBatches getBatch'],
  [
    [MANAGER],
    GOODS,
    'listGoodsToPick createPlace updatePlace saveCount transferStock setAsideStock updateBatch',
  ],
  [[MANAGER], GOODS, 'setCustomerPrice removeCustomerPrice'],

  // Customers, and the containers that they hold
  [[MANAGER, ACCOUNTANT, SELLER], ANY_APP, 'listCustomers getCustomer createCustomer setCustomerPin'],
  [[MANAGER, ACCOUNTANT, SELLER], GOODS, 'listCustomerPrices'],
  [[MANAGER, ACCOUNTANT, SELLER], DISTRIBUTION, 'getHolder'],
  [[MANAGER, ACCOUNTANT], ANY_APP, 'updateCustomer importCustomers getImportTemplate'],
  [[MANAGER, ACCOUNTANT], DISTRIBUTION, 'listContainers createContainer updateContainer listHolders'],
  [[MANAGER, ACCOUNTANT], DISTRIBUTION, 'exportHoldings listContainerEntries setHolding takeEmpties'],
  [[MANAGER, ACCOUNTANT], DISTRIBUTION, 'listDeposits recordDeposit printDeposit'],

  // Orders
  [[MANAGER, ACCOUNTANT, SELLER], GOODS, 'listOrders getOrder'],
  [[MANAGER, SELLER], GOODS, 'createOrder getOrderTerms quoteBatchPrices'],
  [[MANAGER], GOODS, 'updateOrder confirmOrder cancelOrder listOrderProducts printPackingSlip printChallan'],
  [[MANAGER], DISTRIBUTION, 'listStandingOrders getStandingOrder createStandingOrder updateStandingOrder'],
  [[MANAGER], DISTRIBUTION, 'pauseStandingOrder changeStandingDay removeStandingChange'],
  [[MANAGER], DISTRIBUTION, 'getRound makeRound confirmRound setCutOff'],

  // Schemes, price lists and targets
  [
    [MANAGER, ACCOUNTANT, SELLER],
    GOODS,
    'listSchemes listLiveSchemes getScheme listOutletGroups listPriceLists listListPrices',
  ],
  [
    [MANAGER],
    GOODS,
    'createScheme updateScheme removeScheme createOutletGroup updateOutletGroup removeOutletGroup',
  ],
  [[MANAGER], GOODS, 'createPriceList updatePriceList removePriceList setListPrice removeListPrice'],
  [[MANAGER, SELLER], DISTRIBUTION, 'listTargets'],
  [[MANAGER], DISTRIBUTION, 'setTarget'],

  // Routes and tracking
  [[MANAGER, SELLER], DISTRIBUTION, 'listRoutes getRoute'],
  [[MANAGER], DISTRIBUTION, 'createRoute updateRoute deleteRoute listWhereabouts getTrail'],
  [[SELLER], DISTRIBUTION, 'startDuty setDutyLocation endDuty postPings recordNoOrder syncOutlets'],

  // Van sales, and returns from outlets
  [[MANAGER, SELLER], DISTRIBUTION, 'listVanTrips getVanTrip printVanChallan'],
  [[MANAGER], DISTRIBUTION, 'loadVan settleVan approveOutletReturn rejectOutletReturn'],
  [[SELLER], DISTRIBUTION, 'sellFromVan'],
  [[MANAGER, SELLER, DRIVER], DISTRIBUTION, 'listOutletReturns getOutletReturn recordOutletReturn'],
  [[MANAGER, SELLER, DRIVER], DISTRIBUTION, 'listReturnableProducts'],

  // Deliveries
  [[MANAGER], GOODS, 'listLeftWork handOnWork'],
  [[MANAGER, DRIVER], GOODS, 'listDeliveries getDelivery getLoadSheet printLoadSheet'],
  [[MANAGER], GOODS, 'printPackingSlips'],
  [[ACCOUNTANT], ANY_APP, 'printInvoices'],
  [[], ANY_APP, 'getLetterhead setLetterheadPicture removeLetterheadPicture'],
  [[MANAGER, DRIVER], GOODS, 'startDelivery startTrip deliver failDelivery'],
  [[MANAGER], GOODS, 'createDelivery scheduleMany moveDelivery approveDelivery approveMany decideLateReport'],

  // One's own work and cash, and the office that counts that cash
  [EVERYONE, GOODS, 'syncWork getCashHolder listCollections listHandovers'],
  [[MANAGER, ACCOUNTANT], GOODS, 'listCashHolders receiveCash'],
  [[ACCOUNTANT], GOODS, 'getOfficeCash'],

  // Store, shipments, returns
  [[MANAGER], STORE, 'getStoreSettings updateStoreSettings setStoreLogo removeStoreLogo'],
  [[MANAGER], STORE, 'getChoices setChoices groupByName'],
  [[MANAGER], STORE, 'listCoupons getCoupon createCoupon updateCoupon removeCoupon'],
  [[MANAGER], STORE, 'listListings setListed getListing addPhoto makeCoverPhoto removePhoto'],
  [[MANAGER], STORE, 'listShipments getShipment packShipment shipShipment deliverShipment'],
  [[MANAGER], STORE, 'unpackShipment takeBackShipment'],
  [
    [MANAGER],
    STORE,
    'listReturns getReturn getReturnable requestReturn acceptReturn approveReturn rejectReturn creditExchange',
  ],

  // Buying. A store manager receives and orders goods, and sees no money.
  [[MANAGER, ACCOUNTANT], ANY_APP, 'listSuppliers getSupplier createSupplier'],
  [[MANAGER, ACCOUNTANT], DISTRIBUTION, 'getSupplierEmpties recordSupplierEmpties'],
  [[MANAGER, ACCOUNTANT], GOODS, 'listGoodsReceipts getGoodsReceipt createGoodsReceipt'],
  [[MANAGER, ACCOUNTANT], GOODS, 'correctGoodsReceipt cancelGoodsReceipt getWhatToOrder listPurchaseOrders'],
  [
    [MANAGER, ACCOUNTANT],
    GOODS,
    'getPurchaseOrder createPurchaseOrder cancelPurchaseOrder printPurchaseOrder',
  ],
  [[ACCOUNTANT], ANY_APP, 'updateSupplier getSupplierDues getSupplierStatement listSupplierPayments'],
  [[ACCOUNTANT], ANY_APP, 'getSupplierPayment createSupplierPayment reverseSupplierPayment'],
  [[ACCOUNTANT], ANY_APP, 'importSuppliers importCustomerBills'],
  [[ACCOUNTANT], GOODS, 'importSupplierBills'],
  [[ACCOUNTANT], GOODS, 'listClaims previewClaim createClaim getClaim printClaim'],
  [[ACCOUNTANT], GOODS, 'linkClaimNote closeClaim cancelClaim'],
  [[ACCOUNTANT], GOODS, 'listPurchaseBills getPurchaseBill createPurchaseBill correctPurchaseBill'],
  [
    [ACCOUNTANT],
    GOODS,
    'cancelPurchaseBill listLastCosts readPurchaseLines listSupplierNotes getSupplierNote printPurchaseReturn',
  ],
  [
    [ACCOUNTANT],
    GOODS,
    'createPurchaseReturn numberPurchaseReturn createSupplierCreditNote cancelSupplierNote',
  ],

  // Invoices, ledger, reports
  [[ACCOUNTANT], NO_APP, 'getInvoiceSettings'],
  [[ACCOUNTANT], ANY_APP, 'listInvoices getInvoice createInvoice cancelInvoice printInvoice listBilledItems'],
  [[ACCOUNTANT], ANY_APP, 'getCorrection'],
  [[MANAGER, ACCOUNTANT, SELLER], ANY_APP, 'searchEverything'],
  [[MANAGER, ACCOUNTANT, SELLER], GOODS, 'listProductMatches'],
  [[ACCOUNTANT], GOODS, 'quoteCounterSale createCounterSale'],
  [[ACCOUNTANT], GOODS, 'previewInvoice invoiceEachOrder listUnbilledCustomers'],
  [[ACCOUNTANT], GOODS, 'previewPeriodInvoice createPeriodInvoice invoiceEachCustomer'],
  [[ACCOUNTANT], ANY_APP, 'listCreditNotes getCreditNote createCreditNote printCreditNote createDebitNote'],
  [[ACCOUNTANT], ANY_APP, 'getFiledMonth markMonthFiled reopenMonth'],
  [[ACCOUNTANT], ANY_APP, 'listLedger getLedgerSummary getStanding getStatement printStatement'],
  [[ACCOUNTANT], ANY_APP, 'getGstReport getGstReportFile getGstr1 getGstr1Summary getGstr1File getGstr3b'],
  [[ACCOUNTANT], ANY_APP, 'listSoldItems correctHsn getGstr3bFile printGstr3b'],
  [[ACCOUNTANT], ANY_APP, 'getReport getReportFile printReport getRecentSales'],
  [[ACCOUNTANT], ANY_APP, 'getProfit getProfitSoFar getMargins getMarginsFile'],
  [[ACCOUNTANT], ANY_APP, 'getSalesReport getSalesReportFile'],
  [[ACCOUNTANT], GOODS, 'getStockValue getStockValueFile listCosts giveCosts'],

  // Expenses, cash and bank books, input credit
  [
    [ACCOUNTANT],
    ANY_APP,
    'listExpenses getExpenseTotals getExpense createExpense correctExpense cancelExpense',
  ],
  [[ACCOUNTANT], ANY_APP, 'listMoneyAccounts getMoneyBalances createBankAccount updateMoneyAccount'],
  [[ACCOUNTANT], ANY_APP, 'getBookTotals listBookEntries moveBookEntry createTransfer cancelTransfer'],
  [[ACCOUNTANT], ANY_APP, 'setOpeningCredit getGstr2b listGstr2bRows decideGstr2bMatch'],

  // Payments. Any active member may hand in money that could not be recorded.
  [[ACCOUNTANT, SELLER], ANY_APP, 'listPayments getPayment createPayment printReceipt'],
  [[ACCOUNTANT, SELLER], ANY_APP, 'getCardSettings cancelCardLink'],
  [[ACCOUNTANT], ANY_APP, 'settlePayment failPayment reversePayment applyAdvance listRefunds createRefund'],
  [EVERYONE, ANY_APP, 'handInPayment'],

  // Collecting
  [[ACCOUNTANT, SELLER], ANY_APP, 'getUnpaidBills'],
  [[ACCOUNTANT], DISTRIBUTION, 'getLedgerByRoute printCollectionSheet'],
  [
    [ACCOUNTANT],
    ANY_APP,
    'getOpeningBills setOpeningBills listCheques correctCheque clearCheques bounceCheque',
  ],
  [
    [ACCOUNTANT],
    ANY_APP,
    'waiveBounceCharge listDepositSlips createDepositSlip cancelDepositSlip printDepositSlip',
  ],
  [[ACCOUNTANT], ANY_APP, 'listOverdue getReminderSettings sendReminders listReminders shareReminder'],
  [[ACCOUNTANT], ANY_APP, 'getCustomerLink makeCustomerLink withdrawCustomerLink'],
  [[MANAGER, ACCOUNTANT, SELLER], DISTRIBUTION, 'sendCustomerLink'],
  [[], ANY_APP, 'getDaySummary setDaySummary'],
];

const named = (names, expected) => names.split(/\s+/).map((name) => ({ name, ...expected }));

export const EXPECTATIONS = [
  ...named(PUBLIC, { needs: 'nothing' }),
  ...named(OWN_ACCOUNT, { needs: 'sign-in' }),
  ...IN_A_BUSINESS.flatMap(([roles, apps, names]) =>
    named(names, { needs: 'membership', roles: ['owner', ...roles], apps }),
  ),
];

/** Endpoints that a role may call for its own records, and not for a colleague's. */
export const OWN_RECORDS_ONLY = {
  [SELLER]: `getCustomer setCustomerPin listCustomerPrices getHolder getOrderTerms syncOutlets recordNoOrder
    getOrder createOrder getRoute setDutyLocation endDuty getPayment createPayment printReceipt cancelCardLink
    sendCustomerLink getUnpaidBills getVanTrip printVanChallan sellFromVan getOutletReturn recordOutletReturn
    getCashHolder listCollections listHandovers quoteBatchPrices`.split(/\s+/),
  [DRIVER]: `getDelivery startDelivery startTrip deliver failDelivery
    getOutletReturn recordOutletReturn getCashHolder listCollections listHandovers`.split(/\s+/),
};
