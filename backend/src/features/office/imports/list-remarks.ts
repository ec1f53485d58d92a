// What is said of a list's batches, costs, price lists, beats and bills.
import type { Wording } from '@pedhi/core/rules/language';
import { formatRupees } from '@pedhi/core/rules/money';
import type { Column } from './columns.ts';

/** A column that this person or business cannot import is still recognised, so that the preview can say why. */
export function withheld<Fields, Saved>(column: Column<Fields, Saved>, why: Wording): Column<Fields, Saved> {
  return {
    ...column,
    write: undefined,
    read(text, _earlier, _heading, remark) {
      if (Number(text) !== 0) remark(why);
      return {};
    },
  };
}

export const said = {
  costsWithheld: {
    en: 'Costs are left out, since only the Owner can import them. The Owner can import this file again.',
    hi: 'लागत छोड़ दी गई है, क्योंकि उसे सिर्फ़ मालिक इंपोर्ट कर सकते हैं। मालिक यही फ़ाइल दोबारा इंपोर्ट कर सकते हैं।',
  },
  beatsWithheld: {
    en: 'Beats are left out. The Owner or a store manager can import them, once Distribution is installed.',
    hi: 'बीट छोड़ दी गई हैं। डिस्ट्रीब्यूशन ऐप इंस्टॉल हो तो मालिक या स्टोर मैनेजर उन्हें इंपोर्ट कर सकते हैं।',
  },
  listWithheld: (name: string) => ({
    en: `The price list "${name}" is left out, since only the Owner or a store manager can add a list.`,
    hi: `रेट लिस्ट "${name}" छोड़ दी गई है, क्योंकि नई लिस्ट सिर्फ़ मालिक या स्टोर मैनेजर बना सकते हैं।`,
  }),
  limitsAreOff: {
    en: 'Credit limits are left out, since they are switched off. Switch them on in the business settings and import again.',
    hi: 'उधार सीमा बंद है, इसलिए छोड़ दी गई है। उसे व्यापार की सेटिंग में चालू करके दोबारा इंपोर्ट करें।',
  },
  containersAreOff: {
    en: 'Containers are left out, since they are switched off. Switch them on in the business settings and import again.',
    hi: 'कंटेनर बंद हैं, इसलिए छोड़ दिए गए हैं। उन्हें व्यापार की सेटिंग में चालू करके दोबारा इंपोर्ट करें।',
  },
  sellsAtCost: {
    en: "The file's rate is what the stock cost, so the product sells at cost until you give it a price or import your price list.",
    hi: 'फ़ाइल का रेट स्टॉक की लागत है। जब तक आप दाम नहीं देते या अपनी रेट लिस्ट इंपोर्ट नहीं करते, प्रोडक्ट लागत पर बिकेगा।',
  },
  sellsForNothing: { en: 'Its price is ₹0.', hi: 'इसका दाम ₹0 है।' },
  storePricesIncludeTax: {
    en: 'All prices in this file are taken to include GST. If your store added tax at checkout, give "Price includes GST" the value No.',
    hi: 'इस फ़ाइल के सभी दाम GST सहित माने गए हैं। अगर आपका स्टोर चेकआउट पर टैक्स जोड़ता था, तो "दाम में GST शामिल" को "नहीं" करें।',
  },
  countedLoose: (packSize: number) => ({
    en: `A part of its stock is loose, so it is counted in the secondary unit, in packs of ${packSize}. Its prices are divided by ${packSize}, to the nearest paisa.`,
    hi: `इसका कुछ स्टॉक खुला है, इसलिए यह छोटी इकाई में, ${packSize} की पेटी के हिसाब से गिना जाएगा। इसके दाम ${packSize} से भाग देकर नज़दीकी पैसे तक लिए गए हैं।`,
  }),
  batchesGoOn: { en: 'This switches on batches and expiry.', hi: 'इससे बैच और एक्सपायरी चालू हो जाएँगे।' },
  packsGoOn: { en: 'This switches on packs.', hi: 'इससे पेटी का हिसाब चालू हो जाएगा।' },
  listsGoOn: { en: 'This switches on schemes and price lists.', hi: 'इससे स्कीम और रेट लिस्ट चालू हो जाएँगी।' },
  newGodown: (name: string) => ({ en: `The godown "${name}" is added.`, hi: `गोदाम "${name}" जुड़ेगा।` }),
  newList: (name: string) => ({ en: `The price list "${name}" is added.`, hi: `रेट लिस्ट "${name}" जुड़ेगी।` }),
  badListPrice: {
    en: "A price list's name has at most 60 characters, and its prices are not below zero.",
    hi: 'रेट लिस्ट के नाम में अधिकतम 60 अक्षर हों, और उसके दाम शून्य से कम न हों।',
  },
  whichList: {
    en: 'Say which price list this price is for, in a "Price list" column or in its heading.',
    hi: '"Price list" कॉलम या शीर्षक में बताएँ कि यह दाम किस रेट लिस्ट का है।',
  },
  batchDiffers: (row: number) => ({
    en: `Row ${row} gives this batch another expiry or MRP.`,
    hi: `पंक्ति ${row} में इस बैच की एक्सपायरी या MRP अलग है।`,
  }),
  expired: {
    en: 'These goods have expired, so they are set aside and not sold.',
    hi: 'यह माल एक्सपायर हो चुका है, इसलिए अलग रखा जाएगा और बिकेगा नहीं।',
  },
  lotsKept: {
    en: 'This product has had stock in Pedhi already, so its batches and godowns stay as they are. Change them with a count.',
    hi: 'इस प्रोडक्ट का स्टॉक Pedhi में पहले आ चुका है, इसलिए इसके बैच और गोदाम वैसे ही रहेंगे। उन्हें गिनती से बदलें।',
  },
  tooManyNew: (most: number) => ({
    en: `One file can add at most ${most} of these. Check that the column is the right one.`,
    hi: `एक फ़ाइल से ये अधिकतम ${most} जुड़ सकते हैं। जाँचें कि सही कॉलम चुना गया है।`,
  }),
  monthFirst: {
    en: 'This file writes the month before the day. Write the dates as 31-12-2026, or save it as an Excel workbook.',
    hi: 'इस फ़ाइल में महीना दिन से पहले लिखा है। तारीखें 31-12-2026 की तरह लिखें, या फ़ाइल को Excel वर्कबुक में सेव करें।',
  },
  costKept: {
    en: 'The cost given earlier stays, since profit has been worked out with it. Correct it under Give costs.',
    hi: 'पहले लिखी लागत ही रहेगी, क्योंकि मुनाफ़ा उसी से निकला है। उसे "लागत लिखें" में सुधारें।',
  },
  notAnEmail: {
    en: 'The email is left out, since it is no email address.',
    hi: 'ईमेल सही नहीं है, इसलिए छोड़ दिया गया है।',
  },
  notADayCount: { en: 'Write a number of days, such as 30.', hi: 'दिनों की संख्या लिखें, जैसे 30।' },
  newBeat: (name: string) => ({ en: `The route "${name}" is added.`, hi: `रूट "${name}" जुड़ेगा।` }),
  newBeatForToday: (name: string) => ({
    en: `The route "${name}" is added for today alone, since it has no day. Open it under Routes to repeat it.`,
    hi: `रूट "${name}" का दिन नहीं लिखा है, इसलिए वह सिर्फ़ आज के लिए जुड़ेगा। दोहराने के लिए उसे रूट में खोलें।`,
  }),
  noSuchSalesperson: (name: string) => ({
    en: `No one salesperson in your team is called "${name}", so their routes go to no one yet.`,
    hi: `आपकी टीम में "${name}" नाम का कोई एक सेल्सपर्सन नहीं मिला, इसलिए उनके रूट अभी किसी को नहीं मिलेंगे।`,
  }),
  noBeat: {
    en: 'With neither a beat nor a day, the outlet goes on no route.',
    hi: 'बीट और दिन दोनों नहीं लिखे हैं, इसलिए दुकान किसी रूट पर नहीं जाएगी।',
  },
  badBeatName: { en: 'Write a shorter, plain name for the route.', hi: 'रूट का छोटा और सादा नाम लिखें।' },
  severalBeats: {
    en: 'More than one route has this name. Give the day or the salesperson too.',
    hi: 'इस नाम के एक से ज़्यादा रूट हैं। दिन या सेल्सपर्सन भी लिखें।',
  },
  beatIsFull: (most: number) => ({
    en: `A route can have at most ${most} outlets.`,
    hi: `एक रूट में अधिकतम ${most} दुकानें हो सकती हैं।`,
  }),
  isASupplier: { en: 'Left out, since it is a supplier.', hi: 'यह सप्लायर है, इसलिए छोड़ दिया गया है।' },
  isACustomer: { en: 'Left out, since it is a customer.', hi: 'यह ग्राहक है, इसलिए छोड़ दिया गया है।' },
  nothingPayable: {
    en: 'Left out, since nothing is payable to them and the list has customers too.',
    hi: 'इन्हें कुछ देना बाकी नहीं है और सूची में ग्राहक भी हैं, इसलिए छोड़ दिया गया है।',
  },
  somethingPayable: {
    en: 'Left out as a supplier, since you owe them money. If it is a customer who has paid ahead, keep this row.',
    hi: 'इन्हें आपको पैसा देना है, इसलिए सप्लायर मानकर छोड़ दिया गया है। अगर यह एडवांस दे चुका ग्राहक है, तो यह पंक्ति रखें।',
  },
  notSuchABill: {
    en: 'Left out, since its type is not a bill of this kind.',
    hi: 'यह इस तरह का बिल नहीं है, इसलिए छोड़ दिया गया है।',
  },
  paidAhead: {
    en: 'This balance is read as an advance that you paid.',
    hi: 'यह रकम आपका दिया हुआ एडवांस मानी गई है।',
  },
  namesTheParty: {
    en: 'The rows below are the bills of this party.',
    hi: 'नीचे की पंक्तियाँ इसी पार्टी के बिल हैं।',
  },
  namesNoBill: {
    en: 'Left out, since it names no party and no bill.',
    hi: 'इसमें न पार्टी है न बिल, इसलिए छोड़ दिया गया है।',
  },
  sameBillAs: (row: number) => ({
    en: `The same bill as row ${row}, so it counts once.`,
    hi: `यह पंक्ति ${row} वाला ही बिल है, इसलिए एक बार गिना गया है।`,
  }),
  severalParties: {
    en: 'More than one has this name. Choose which is meant, or give the phone number or GSTIN.',
    hi: 'इस नाम की एक से ज़्यादा पार्टियाँ हैं। चुनें कि कौन सी है, या फ़ोन नंबर या GSTIN लिखें।',
  },
  unknownParty: {
    en: 'No one has this name in Pedhi. Say who is meant, or that it is someone new, so that no balance is counted twice.',
    hi: 'Pedhi में इस नाम का कोई नहीं है। बताएँ कि यह कौन है, या कि यह नया है, ताकि कोई बकाया दो बार न गिना जाए।',
  },
  newParty: (name: string) => ({ en: `${name} is added, by name alone.`, hi: `${name} सिर्फ़ नाम से जुड़ेगा।` }),
  nothingUnpaid: { en: 'Left out, since nothing is unpaid.', hi: 'कुछ बाकी नहीं है, इसलिए छोड़ दिया गया है।' },
  billIsInPedhi: {
    en: 'Left out, since this bill was entered in Pedhi itself.',
    hi: 'यह बिल Pedhi में ही दर्ज है, इसलिए छोड़ दिया गया है।',
  },
  tooManyBills: (most: number) => ({
    en: `One party can have at most ${most} bills from before Pedhi.`,
    hi: `एक पार्टी के Pedhi से पहले के अधिकतम ${most} बिल हो सकते हैं।`,
  }),
  duesChange: (name: string, from: number, to: number) => ({
    en: `The opening dues of ${name} go from ${formatRupees(from)} to ${formatRupees(to)}.`,
    hi: `${name} का पुराना बकाया ${formatRupees(from)} से ${formatRupees(to)} हो जाएगा।`,
  }),
  billsAboveDues: (name: string, dues: number, billed: number) => ({
    en: `The bills of ${name} come to ${formatRupees(billed)}, and their opening dues are ${formatRupees(dues)}. Say whether the difference was "Paid on account" or is "Owed too".`,
    hi: `${name} के बिल ${formatRupees(billed)} के हैं और पुराना बकाया ${formatRupees(dues)} है। बताएँ कि फ़र्क खाते में जमा हो चुका है ("Paid on account") या वह भी बाकी है ("Owed too")।`,
  }),
  mayCountTwice: (name: string, dues: number, balance: number) => ({
    en: `Bills or payments in Pedhi have taken ${name} from opening dues of ${formatRupees(dues)} to ${formatRupees(balance)}. If this file has them too, they would count twice. Say what its figures stand for.`,
    hi: `Pedhi में दर्ज बिल या भुगतान से ${name} का पुराना बकाया ${formatRupees(dues)} अब ${formatRupees(balance)} हो गया है। वे इस फ़ाइल में भी हुए तो दो बार गिने जाएँगे। बताएँ कि फ़ाइल की रकम कब की है।`,
  }),
  duesLeft: {
    en: 'Left out, so that their dues stay as they are.',
    hi: 'छोड़ दिया गया है, ताकि इनका बकाया जैसा है वैसा रहे।',
  },
  billsStay: {
    en: 'The opening dues stay, since unpaid bills were imported for them.',
    hi: 'पुराना बकाया वही रहेगा, क्योंकि उसके बाकी बिल इंपोर्ट हो चुके हैं।',
  },
  belowBills: (billed: number) => ({
    en: `Their imported bills come to ${formatRupees(billed)}. The difference is taken as paid on account.`,
    hi: `इनके इंपोर्ट किए बिल ${formatRupees(billed)} के हैं। फ़र्क खाते में जमा माना जाएगा।`,
  }),
  duesStay: (name: string, dues: number, billed: number) => ({
    en: `The bills of ${name} come to ${formatRupees(billed)}. The opening dues stay ${formatRupees(dues)}, and the difference has no date.`,
    hi: `${name} के बिल ${formatRupees(billed)} के हैं। पुराना बकाया ${formatRupees(dues)} ही रहेगा, और फ़र्क बिना तारीख का होगा।`,
  }),
} satisfies Record<string, Wording | ((...details: never[]) => Wording)>;
