// An amount as it is written on a bill or a cheque, in lakhs and crores.
const BELOW_TWENTY =
  'One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'.split(
    ' ',
  );
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const PLACES = [
  { size: 1_00_00_000, name: 'Crore' },
  { size: 1_00_000, name: 'Lakh' },
  { size: 1_000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

function wordsFor(count: number): string[] {
  const place = PLACES.find(({ size }) => count >= size);
  if (place)
    return [...wordsFor(Math.floor(count / place.size)), place.name, ...wordsFor(count % place.size)];
  const words =
    count < 20 ? [BELOW_TWENTY[count - 1]] : [TENS[Math.floor(count / 10) - 2], ...wordsFor(count % 10)];
  return words.filter((word) => word !== undefined);
}

/** "Rupees One Lakh Twenty One Thousand Ten and Fifty Paise Only". */
export function amountInWords(paise: number): string {
  const rupees = wordsFor(Math.floor(paise / 100)).join(' ') || 'Zero';
  const rest = paise % 100;
  const fraction = rest > 0 ? ` and ${wordsFor(rest).join(' ')} ${rest === 1 ? 'Paisa' : 'Paise'}` : '';
  return `Rupees ${rupees}${fraction} Only`;
}
