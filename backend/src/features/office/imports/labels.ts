// The template's headings are English in every language. The preview names them in the reader's own.
import type { Language } from '@pedhi/core/rules/language';

const IN_HINDI: Record<string, string> = {
  Row: 'पंक्ति',
  Name: 'नाम',
  Unit: 'इकाई',
  Price: 'दाम',
  'Price includes GST': 'दाम में GST शामिल',
  'Opening stock': 'शुरुआती स्टॉक',
  'Low stock level': 'कम स्टॉक की सीमा',
  'Pack size': 'पेटी का साइज़',
  Container: 'कंटेनर',
  'Listed in store': 'स्टोर में दिखाएँ',
  Category: 'श्रेणी',
  Description: 'विवरण',
  Archived: 'आर्काइव',
  'First name': 'पहला नाम',
  'Last name': 'उपनाम',
  Phone: 'फ़ोन',
  Email: 'ईमेल',
  State: 'राज्य',
  Address: 'पता',
  'Opening dues': 'पुराना बकाया',
  Advance: 'एडवांस',
  'Credit limit': 'उधार सीमा',
  Latitude: 'अक्षांश',
  Longitude: 'देशांतर',
};

export function labelOf(heading: string, language: Language): string {
  return (language === 'hi' && IN_HINDI[heading]) || heading;
}
