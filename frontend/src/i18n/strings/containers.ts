// The words of cylinders, crates and their deposits.
import type { Wording } from '@pedhi/core/rules/language';

export const containers = {
  title: { en: 'Empties', hi: 'खाली सिलेंडर-क्रेट' },
  search: { en: 'Search by customer or phone', hi: 'ग्राहक या फ़ोन से खोजें' },
  export: { en: 'Export CSV', hi: 'CSV एक्सपोर्ट करें' },
  container: { en: 'Container', hi: 'कंटेनर' },
  newKind: { en: 'New container', hi: 'नया कंटेनर' },
  editKind: { en: 'Edit container', hi: 'कंटेनर बदलें' },
  kindExample: { en: '19 kg cylinder, milk crate', hi: '19 किलो सिलेंडर, दूध की क्रेट' },
  usualDeposit: { en: 'Deposit for each', hi: 'हर एक की जमानत' },
  noKinds: { en: 'Add your first container', hi: 'अपना पहला कंटेनर जोड़ें' },
  noKindsHint: {
    en: 'Name each kind of cylinder or crate, then choose it on the products that travel in it.',
    hi: 'हर तरह के सिलेंडर या क्रेट को नाम दें, फिर उसमें जाने वाले प्रोडक्ट पर उसे चुनें।',
  },
  noHolders: { en: 'No customer holds any', hi: 'किसी ग्राहक के पास कुछ नहीं है' },
  noHoldersHint: {
    en: 'Deliveries are counted by themselves. Open a customer to enter what they already hold.',
    hi: 'डिलीवरी की गिनती अपने आप होती है। जो पहले से ग्राहक के पास है, उसे ग्राहक खोलकर दर्ज करें।',
  },
  openCustomer: { en: 'Open a customer', hi: 'ग्राहक खोलें' },
  out: { en: '{{out}} out', hi: '{{out}} बाहर' },
  depositOf: { en: 'Deposit {{amount}}', hi: 'जमानत {{amount}}' },
  noDeposit: { en: 'No deposit', hi: 'कोई जमानत नहीं' },
  holdsNone: { en: 'Holds no cylinders or crates.', hi: 'इनके पास कोई सिलेंडर या क्रेट नहीं है।' },
  manage: { en: 'Manage', hi: 'हिसाब देखें' },
  manageSpoken: { en: 'Manage empties and deposits', hi: 'सिलेंडर-क्रेट और जमानत का हिसाब देखें' },

  travelsIn: { en: 'Returnable container', hi: 'लौटने वाला कंटेनर' },
  travelsInHint: {
    en: 'One goes out for each unit, or for each case if there is a pack size.',
    hi: 'हर इकाई के साथ एक जाता है; पैक साइज़ हो तो हर पेटी के साथ एक।',
  },
  none: { en: 'None', hi: 'कोई नहीं' },

  holds: { en: 'Holds {{held}}', hi: 'पास में {{held}}' },
  fulls: { en: 'Fulls given', hi: 'भरे दिए' },
  empties: { en: 'Empties back', hi: 'खाली लिए' },
  toSwap: {
    en: '{{name}}: give {{fulls}}, take {{empties}} back',
    hi: '{{name}}: {{fulls}} दें, {{empties}} वापस लें',
  },
  swapped: { en: '{{fulls}} given, {{empties}} taken back', hi: '{{fulls}} दिए, {{empties}} वापस लिए' },

  movements: { en: 'In and out', hi: 'आना-जाना' },
  deposits: { en: 'Deposits', hi: 'जमानत' },
  noMovements: { en: 'Nothing has gone out yet', hi: 'अभी कुछ नहीं गया है' },
  noMovementsHint: {
    en: 'If the customer already holds some, set the count.',
    hi: 'ग्राहक के पास पहले से कुछ हैं तो गिनती दर्ज करें।',
  },
  noDeposits: { en: 'No deposits yet', hi: 'अभी कोई जमानत नहीं है' },
  depositHint: {
    en: 'A deposit is kept apart. It pays no bill and carries no GST.',
    hi: 'जमानत अलग रखी जाती है। इससे कोई बिल नहीं चुकता और इस पर GST नहीं लगता।',
  },
  'kind.opening': { en: 'Opening count', hi: 'शुरुआती गिनती' },
  'kind.delivery': { en: 'Delivery', hi: 'डिलीवरी' },
  'kind.returned': { en: 'Empties returned', hi: 'खाली लौटाए' },
  'kind.correction': { en: 'Count corrected', hi: 'गिनती सुधारी' },
  setHolding: { en: 'Set count', hi: 'गिनती दर्ज करें' },
  'setHolding.count': { en: 'Number the customer holds now', hi: 'अभी ग्राहक के पास कितने हैं' },
  takeEmpties: { en: 'Take empties', hi: 'खाली वापस लें' },
  'takeEmpties.count': { en: 'Empties brought back', hi: 'कितने खाली लौटे' },
  'deposit.taken': { en: 'Take deposit', hi: 'जमानत लें' },
  'deposit.returned': { en: 'Return deposit', hi: 'जमानत लौटाएँ' },
  moreThanHeld: { en: 'That is more empties than they hold.', hi: 'उनके पास इतने खाली दर्ज नहीं हैं।' },
  receipt: { en: 'Receipt', hi: 'रसीद' },
  depositTaken: { en: 'Deposit taken', hi: 'जमानत ली' },
  depositReturned: { en: 'Deposit returned', hi: 'जमानत लौटाई' },
  depositAfter: { en: '{{amount}} held', hi: 'कुल {{amount}}' },
  depositFacts: {
    en: 'Usually {{usual}} each. The customer holds {{held}}, and has {{deposit}} with you.',
    hi: 'आम तौर पर हर एक के {{usual}}। ग्राहक के पास {{held}} हैं, और {{deposit}} जमा हैं।',
  },
  method: { en: 'Method', hi: 'तरीका' },
} satisfies Record<string, Wording>;
